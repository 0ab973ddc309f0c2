export type TipId =
  | 'warm-up'
  | 'when-to-start'
  | 'shoulder-form'
  | 'grip-positions'
  | 'taking-weight-off'
  | 'progression'
  | 'rest-days'
  | 'injury-signs'
  | 'skin-care'
  | 'under-18s';

interface TipSection {
  heading: string;
  text: string;
}

export interface TipSource {
  title: string;
  url: string;
}

export interface Tip {
  id: TipId;
  title: string;
  summary: string;
  /** Describes the illustration to screen readers. */
  illustrationLabel: string;
  sections: readonly TipSection[];
  /** When to stop, and when to see a professional. */
  stopAdvice: string;
  sources: readonly TipSource[];
}
