import { View } from 'react-native';

import type { Danger, Species } from '@/domain/species/species';

import { Notice } from '../feedback/Notice';

const DANGER_TITLES: Record<Danger['kind'], string> = {
  venom: 'Venomous',
  toxin: 'Poisonous',
  ciguatera: 'Food poisoning risk',
  bite: 'Serious bite',
  injury: 'Dangerous to handle',
};

const CIGUATERA_NOTE = 'Ciguatera comes from a reef toxin that cooking does not destroy.';

interface DangerNoticeProps {
  speciesList: Species[];
  /** False on a page that is about one species only. */
  showsNames?: boolean;
}

/** One notice for each danger among `speciesList`. Renders nothing when there is none. */
export function DangerNotice({ speciesList, showsNames = true }: DangerNoticeProps) {
  const notices = speciesList.flatMap(({ id, commonName, danger }) => {
    if (!danger) return [];
    const title = DANGER_TITLES[danger.kind];
    return (
      <Notice
        key={id}
        tone="error"
        icon="warning"
        title={showsNames ? `${commonName}: ${title.toLowerCase()}` : title}
        message={danger.kind === 'ciguatera' ? `${danger.text} ${CIGUATERA_NOTE}` : danger.text}
      />
    );
  });
  return notices.length > 0 ? <View className="gap-2">{notices}</View> : null;
}
