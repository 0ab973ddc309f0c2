import { useUpdateSettings } from '../settings/settings';

/** The onboarding layout redirects to Home once the setting is stored. */
export function useFinishOnboarding(): () => void {
  const updateSettings = useUpdateSettings();
  return () => updateSettings({ isOnboarded: true });
}
