interface DeadlineBannersProps {
  ownerType: 'request' | 'case' | 'communication';
  ownerId: string;
}

export function DeadlineBanners(_props: DeadlineBannersProps) {
  return null;
}
