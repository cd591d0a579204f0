import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const GUARD_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.setData(null)`;

/**
 * Android passes an activity its original intent again when it is opened from Recents or
 * re-created, which would repeat a capture. JavaScript cannot tell that from a new link, so
 * `onCreate` removes the URL before any library reads it.
 */
const withLinkReplayGuard: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: GUARD_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'link-replay-guard',
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withLinkReplayGuard;
