export interface LayoutNode {
  name: string;
  /** Specified values, such as "auto", "30%" or "8px". */
  style: Record<string, string>;
  width: number;
  height: number;
  /** For a leaf, the width that it takes on one line. */
  contentWidth: number | null;
  children: LayoutNode[];
}

/** Runs in the page. Returns the open sheet, or else the app, as the browser laid it out. */
export function readLayoutTree(): LayoutNode {
  const EDGES = ['left', 'top', 'right', 'bottom'];
  const PROPERTIES = [
    ...['position', 'overflow-x', 'overflow-y', 'row-gap', 'column-gap'],
    ...['align-items', 'align-self', 'width', 'height'],
    ...['min-width', 'min-height', 'max-width', 'max-height'],
    ...['direction', 'wrap', 'grow', 'shrink', 'basis'].map((name) => `flex-${name}`),
    ...EDGES.flatMap((edge) => [edge, `margin-${edge}`, `padding-${edge}`, `border-${edge}-width`]),
  ];

  function listChildren(element: Element): Element[] {
    return [...element.children].flatMap((child) => {
      const { display } = getComputedStyle(child);
      if (display === 'none') return [];
      return display === 'contents' ? listChildren(child) : [child];
    });
  }

  function measureContentWidth(text: HTMLElement) {
    const { cssText } = text.style;
    text.style.cssText += 'position: fixed; width: max-content; max-width: none';
    const width = parseFloat(getComputedStyle(text).width);
    text.style.cssText = cssText;
    return width;
  }

  function readNode(element: Element): LayoutNode {
    const specifiedStyle = element.computedStyleMap();
    const usedStyle = getComputedStyle(element);
    const { display, width, height } = usedStyle;
    // A border with no style has a specified width but takes no space.
    const readValue = (name: string) =>
      name.startsWith('border')
        ? usedStyle.getPropertyValue(name)
        : String(specifiedStyle.get(name));
    const isText = element instanceof HTMLDivElement && element.hasAttribute('dir');
    const leafWidth = isText ? measureContentWidth(element) : parseFloat(width);
    return {
      name: element.textContent.slice(0, 30),
      style: Object.fromEntries(PROPERTIES.map((name) => [name, readValue(name)])),
      width: parseFloat(width),
      height: parseFloat(height),
      contentWidth: display === 'flex' ? null : leafWidth,
      children: display === 'flex' ? listChildren(element).map(readNode) : [],
    };
  }

  return readNode(document.querySelector('[aria-modal]') ?? document.querySelector('#root')!);
}
