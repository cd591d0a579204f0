import appConfig from '../../app.json';
import { buildItem } from '../support/buildItem';
import { getContrastRatio } from '../support/getContrastRatio';
import { createServices, installFakeTimers } from '../support/storeHarness';

import { listNodes, listTargets, startWidgetProcess } from './nativeWidget';

installFakeTimers();

const [, { widgets }] = appConfig.expo.plugins.find(
  ([name]) => name === 'react-native-android-widget',
);
const MIN_SIZE = { width: parseInt(widgets[0].minWidth), height: parseInt(widgets[0].minHeight) };
const MIN_ENLARGED_SIZE = { ...MIN_SIZE, height: 160 };

async function drawWidget(size = MIN_SIZE, services = createServices()) {
  const widget = startWidgetProcess(services, { sizes: [size] });
  await widget.sendAction('WIDGET_ADDED');
  return widget.drawings[0];
}

function listContrastRatios({ props, children }, parentBackgrounds = []) {
  const { backgroundColor, backgroundGradient, color } = props;
  const ownBackgrounds = [backgroundColor, backgroundGradient?.from, backgroundGradient?.to].filter(
    Boolean,
  );
  const backgrounds = ownBackgrounds.length > 0 ? ownBackgrounds : parentBackgrounds;
  if (color === undefined)
    return children.flatMap((child) => listContrastRatios(child, backgrounds));
  return backgrounds.map((background) => getContrastRatio(color, background));
}

test('four icons capture and the rest opens the app, each with a spoken label', async () => {
  const { light } = await drawWidget();

  expect(
    listTargets(light).map((target) => [target.clickAction, target.accessibilityLabel]),
  ).toEqual([
    ['OPEN_APP', 'Itta. Tap to set aside. 0 pending'],
    ['medicine', 'Set aside: Medicine'],
    ['call', 'Set aside: Call'],
    ['groceries', 'Set aside: Groceries'],
    ['drive', 'Set aside: Drive'],
  ]);
});

test.each([
  [159, 4],
  [160, 8],
])('a height of %i dp shows %i icons', async (height, expectedCount) => {
  const { light } = await drawWidget({ ...MIN_SIZE, height });

  expect(listNodes(light).filter(({ type }) => type === 'ImageWidget')).toHaveLength(expectedCount);
});

test.each([MIN_SIZE, MIN_ENLARGED_SIZE])(
  'each icon is a 64 dp target at $width × $height dp',
  async (size) => {
    const { light } = await drawWidget(size);

    const [, ...iconTargets] = listTargets(light);
    expect(Math.min(...iconTargets.flatMap(({ width, height }) => [width, height]))).toBe(64);
  },
);

test('the system theme gets a light and a dark variant', async () => {
  const { light, dark } = await drawWidget();

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#1A1B2E']);
});

test('text grows with the system font scale where there is space', async () => {
  const services = createServices();
  services.system.state.setState({ fontScale: 1.2 });

  const { light } = await drawWidget({ width: 400, height: 240 }, services);

  expect(new Set(listNodes(light).flatMap(({ props }) => props.fontSize ?? []))).toEqual(
    new Set([18]),
  );
});

test.each([
  ['the prompt', 'banana', 'granted', false],
  ['a confirmation', 'call', 'granted', false],
  ['a warning', 'call', 'denied', false],
  ['an error', 'call', 'granted', true],
])('text contrast is at least 7:1 with %s', async (_, clickAction, permission, isWriteFailing) => {
  const widget = startWidgetProcess(createServices(), { sizes: [MIN_ENLARGED_SIZE] });
  widget.services.notifier.state.setState({ permission });
  widget.services.storage.isWriteFailing = isWriteFailing;

  await widget.tapIcon(clickAction);

  const { light, dark } = widget.drawings[0];
  const ratios = [...listContrastRatios(light), ...listContrastRatios(dark)];
  expect(ratios.length).toBeGreaterThanOrEqual(18);
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(7);
});

test('the drawing is the same whichever tasks were set aside', async () => {
  const first = startWidgetProcess(
    createServices({ items: [buildItem({ iconKey: 'doctor', hint: 'knee' })] }),
  );
  await first.tapIcon('medicine');
  const second = startWidgetProcess(createServices({ items: [buildItem({ iconKey: 'gift' })] }));
  await second.tapIcon('drive');

  expect(first.drawings).toEqual([second.drawings[0]]);
});
