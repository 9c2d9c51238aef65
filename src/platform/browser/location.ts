import { currentFix } from '../position';
import type { LocationAccess, LocationProvider } from '../types';

export const createLocation = (): LocationProvider => {
  // Safari and Firefox keep saying "prompt" after a grant for this visit.
  let grantedThisVisit = false;

  const access = async (): Promise<LocationAccess> => {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    if (state === 'denied') return 'blocked';
    return state === 'granted' || grantedThisVisit ? 'granted' : 'denied';
  };

  return {
    access,
    requestAccess: async () => {
      const before = await access();
      if (before !== 'denied') return before;
      // Asking for a position is the only prompt; its timeout starts at the answer.
      grantedThisVisit =
        (await currentFix(navigator.geolocation, { timeout: 1 })) !== 'denied';
      return grantedThisVisit ? 'granted' : 'denied';
    },
    fix: () => currentFix(navigator.geolocation),
    openSettings: null,
  };
};
