export interface PermissionDeclaration {
  name: string;
  /** Whether the element has `tools:node="remove"`. */
  isRemoved: boolean;
}

/**
 * Returns the sorted permission names that Android's manifest merger keeps. `declarations` is in
 * ascending priority: libraries, the app's main manifest, then the build type's manifest.
 */
export function mergePermissions(declarations: PermissionDeclaration[]): string[] {
  const names = new Set<string>();
  for (const { name, isRemoved } of declarations) {
    if (isRemoved) names.delete(name);
    else names.add(name);
  }
  return [...names].sort();
}
