import { SHOT_CLUB_IDS } from '@/lib/golf/clubs';
import { useTranslation } from '@/lib/i18n';

/** A shot's club is free text in the API, so an unknown one is shown as it is stored. */
export function useClubNames() {
  const { t } = useTranslation('clubs');
  const translateClub = (form: 'names' | 'shortNames', club: string): string => {
    const id = SHOT_CLUB_IDS.find((knownId) => knownId === club);
    return id ? t(`${form}.${id}`) : club;
  };
  return {
    /** "7 iron" */
    getClubName: (club: string) => translateClub('names', club),
    /** "7i" */
    getShortClubName: (club: string) => translateClub('shortNames', club),
  };
}
