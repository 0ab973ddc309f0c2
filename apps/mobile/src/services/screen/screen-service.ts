export interface ScreenService {
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
  /** False locks the app to portrait. */
  setRotationAllowed: (isAllowed: boolean) => Promise<void>;
}
