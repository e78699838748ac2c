import type { Booth } from '@booth/core/records';
import type { RowProps } from '@/components/Row';
import { useRows } from '@/hooks/useBooks';

/** Returns a function that gives a booth's name, whereabouts and icon, the same in every list. */
export function useBoothLook() {
  const memberships = useRows('memberships');
  return ({ name, label, mallId }: Booth): Required<Pick<RowProps, 'title' | 'hint' | 'icon' | 'tone'>> => {
    if (!mallId)
      return { title: name, hint: label ?? 'Independent', icon: 'storefront-outline', tone: 'accent' };
    const mall = memberships.find((membership) => membership.mallId === mallId)?.mall;
    return {
      title: name,
      hint: [mall?.name, label].filter(Boolean).join(' · '),
      icon: 'business-outline',
      tone: 'blue',
    };
  };
}
