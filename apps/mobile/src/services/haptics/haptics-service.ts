export type HapticPattern = 'selection' | 'success' | 'hang' | 'rest';

export interface HapticsService {
  trigger: (pattern: HapticPattern) => void;
}
