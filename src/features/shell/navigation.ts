import { type Href, router } from 'expo-router';

export function goToCapture(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Opens `href` with only Capture below it, so that Back leads there. */
export function openFromCapture(href: Href): void {
  goToCapture();
  router.push(href);
}

export function getItemHref(
  screen: 'recall' | 'detail' | 'saved' | 'task' | 'edit',
  itemId: string,
): Href {
  return `/${screen}/${encodeURIComponent(itemId)}`;
}
