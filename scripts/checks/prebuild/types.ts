/** Passes when the value read from the generated projects deeply equals `expected`. */
export interface PrebuildCheck {
  name: string;
  expected: unknown;
  /** `projectDirectory` holds android/ and ios/. The result may be a promise. */
  readActual: (projectDirectory: string) => unknown;
}
