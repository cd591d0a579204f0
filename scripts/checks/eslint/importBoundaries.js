/** Directories of src/, highest layer first. A directory may import its own layer and those below. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['state'],
  ['data', 'i18n', 'services'],
  ['domain'],
];

const LAYER_ORDER = LAYERS.map((layer) => layer.join(', ')).join(' → ');

function getSourcePaths(names) {
  return names.map((name) => `./src/${name}`);
}

const layerZones = LAYERS.map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(['registerApp.tsx', ...LAYERS.slice(0, index).flat()]),
  message: `Imports point one way: ${LAYER_ORDER}.`,
}));

const WIDGET_MESSAGE =
  'The widget renders without the React tree and shares only tokens and glyphs.';

const widgetZones = [
  {
    target: './src/widget',
    from: getSourcePaths(['registerApp.tsx', 'app', 'features', 'hooks']),
    message: WIDGET_MESSAGE,
  },
  {
    target: './src/widget',
    from: './src/components',
    except: [
      './glyphSources.ts',
      './theme/colors.ts',
      './theme/metrics.ts',
      './theme/tones.ts',
      './theme/typography.ts',
    ],
    message: WIDGET_MESSAGE,
  },
  {
    target: './src/widget',
    from: './src/data',
    message: 'The widget reaches storage through the store, which serializes writes.',
  },
  {
    target: getSourcePaths(LAYERS.flat()),
    from: './src/widget',
    message: 'Only the entry point connects the widget.',
  },
];

const deviceZone = {
  target: ['./src/*', './src/!(services)/**', './src/services/*', './dev/**', './scripts/**'],
  from: './src/services/device',
  message: 'Only index.ts imports the device services. Depend on their interfaces instead.',
};

const releaseZone = {
  target: ['./index.ts', './src'],
  from: ['./dev', './test', './scripts'],
  message: 'The release must build without development and test code.',
};

module.exports = { zones: [...layerZones, ...widgetZones, deviceZone, releaseZone] };
