import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  loadYoga,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

import type { LayoutNode } from './readLayoutTree';

const TOLERANCE = 3;
const EDGES = { left: Edge.Left, top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom };
const ALIGNMENTS = {
  'flex-start': Align.FlexStart,
  'flex-end': Align.FlexEnd,
  center: Align.Center,
  stretch: Align.Stretch,
  // Text baselines are not modelled.
  baseline: Align.FlexEnd,
};

const yogaPromise = loadYoga();

function parseLength(value: string) {
  if (value.endsWith('%')) return value as `${number}%`;
  return value.endsWith('px') ? parseFloat(value) : undefined;
}

function applyStyle(node: Node, { style }: LayoutNode) {
  node.setPositionType(
    style.position === 'absolute' ? PositionType.Absolute : PositionType.Relative,
  );
  node.setFlexDirection(
    style['flex-direction'].startsWith('row') ? FlexDirection.Row : FlexDirection.Column,
  );
  node.setFlexWrap(style['flex-wrap'] === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setFlexGrow(Number(style['flex-grow']));
  node.setFlexShrink(Number(style['flex-shrink']));
  // `flex: 1` has a basis of 0% in CSS and of 0 in Yoga.
  node.setFlexBasis(
    style['flex-basis'] === '0%' ? 0 : (parseLength(style['flex-basis']) ?? 'auto'),
  );
  node.setAlignItems(ALIGNMENTS[style['align-items']] ?? Align.Stretch);
  node.setAlignSelf(ALIGNMENTS[style['align-self']] ?? Align.Auto);
  node.setWidth(parseLength(style.width));
  node.setHeight(parseLength(style.height));
  // react-native-web sets a minimum of 0 to imitate Yoga, which has none.
  node.setMinWidth(parseLength(style['min-width']) || undefined);
  node.setMinHeight(parseLength(style['min-height']) || undefined);
  node.setMaxWidth(parseLength(style['max-width']));
  node.setMaxHeight(parseLength(style['max-height']));
  node.setGap(Gutter.Row, parseLength(style['row-gap']));
  node.setGap(Gutter.Column, parseLength(style['column-gap']));
  if ([style['overflow-x'], style['overflow-y']].includes('auto'))
    node.setOverflow(Overflow.Scroll);
  for (const [name, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, parseLength(style[name]));
    node.setMargin(edge, parseLength(style[`margin-${name}`]) ?? 'auto');
    node.setPadding(edge, parseLength(style[`padding-${name}`]));
    node.setBorder(edge, parseFloat(style[`border-${name}-width`]));
  }
}

function getContentHeight({ height, style }: LayoutNode) {
  const insets = ['padding-top', 'padding-bottom', 'border-top-width', 'border-bottom-width'];
  return insets.reduce((remainder, name) => remainder - parseFloat(style[name]), height);
}

/** Lists the innermost boxes that differ, since those explain the ones around them. */
function listDifferences(node: Node, source: LayoutNode): string[] {
  const inner = source.children.flatMap((child, index) =>
    listDifferences(node.getChild(index), child),
  );
  const { width, height } = node.getComputedLayout();
  const difference = Math.max(Math.abs(width - source.width), Math.abs(height - source.height));
  if (inner.length > 0 || difference <= TOLERANCE) return inner;
  return [
    `"${source.name}" is ${width} x ${height} in Yoga, ${source.width} x ${source.height} in CSS`,
  ];
}

/**
 * Lays the same styles out with the phone's engine, and lists each box whose size differs from the
 * browser's. A screenshot stands for the phone only where there is none.
 */
export async function findYogaDifferences(tree: LayoutNode) {
  const yoga = await yogaPromise;
  const config = yoga.Config.create();
  // React Native keeps Yoga's departures from CSS switched on.
  config.setErrata(Errata.All);

  function buildNode(source: LayoutNode): Node {
    const node = yoga.Node.create(config);
    const { contentWidth, children } = source;
    applyStyle(node, source);
    children.forEach((child, index) => node.insertChild(buildNode(child), index));
    if (contentWidth !== null) {
      node.setMeasureFunc((availableWidth) => ({
        width: availableWidth < contentWidth ? availableWidth : contentWidth,
        height: getContentHeight(source),
      }));
    }
    return node;
  }

  const root = buildNode(tree);
  root.calculateLayout(tree.width, tree.height);
  const differences = listDifferences(root, tree);
  root.freeRecursive();
  config.free();
  return differences;
}
