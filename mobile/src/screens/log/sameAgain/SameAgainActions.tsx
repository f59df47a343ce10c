import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import { type Catch, isUnidentified } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatSizes } from '@/domain/catch/catchSize';
import { useCatchContext } from '@/hooks/log/useCatchContext';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useUnits } from '@/hooks/useUnits';
import { deleteCatchAndPhoto } from '@/services/catches';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

import { SameAgainSheet } from './SameAgainSheet';

/** Long enough to put the fish back first. */
const UNDO_TIMEOUT_MS = 20_000;

function UndoBar({ record, onUndone }: { record: Catch; onUndone: () => void }) {
  const context = useCatchContext();
  const sizes = formatSizes(record, useUnits()).map(({ value }) => value);
  const message = `Saved ${[getCatchName(record), ...sizes].join(', ')}`;
  const undoing = useExclusiveMutation({
    mutationFn: () => deleteCatchAndPhoto(context, record.id),
    onSuccess: onUndone,
    onError: (error) => showToast(describeError(error).message, 'error'),
  });
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View
      className="flex-row items-center gap-2 rounded-card bg-surfaceInverse p-1.5 pl-3"
      style={shadows.overMap}
    >
      <Icon name="checkmark-circle" color="onInverse" />
      <Text variant="link" color="onInverse" numberOfLines={2} className="flex-1">
        {message}
      </Text>
      <Button isCompact variant="surface" label="Undo" onPress={() => undoing.mutateOnce()} />
    </View>
  );
}

interface SameAgainActionsProps {
  /** The catch whose species and bait are repeated. */
  template: Catch;
  /** Over a list, the buttons keep their own width and cast a shadow. */
  isFloating?: boolean;
  onSaved?: () => void;
  /** The screen's main button, at the right of "Same again". */
  mainAction: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

export function SameAgainActions({
  template,
  isFloating = false,
  onSaved,
  mainAction,
}: SameAgainActionsProps) {
  // On a narrow screen each label fits one line only without its icon.
  const isCompact = useIsNarrowScreen();
  const widthClass = isFloating ? 'shrink' : 'shrink grow';
  // A copy, so that a catch arriving through sync cannot change the species in the open sheet.
  const [openTemplate, setOpenTemplate] = useState<Catch | null>(null);
  const [savedCatch, setSavedCatch] = useState<Catch | null>(null);

  useEffect(() => {
    if (!savedCatch) return;
    const timer = setTimeout(() => setSavedCatch(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [savedCatch]);

  function handleSaved(record: Catch) {
    setOpenTemplate(null);
    setSavedCatch(record);
    onSaved?.();
  }

  return (
    <View className="gap-2" pointerEvents="box-none">
      {savedCatch && (
        <UndoBar key={savedCatch.id} record={savedCatch} onUndone={() => setSavedCatch(null)} />
      )}
      <View className="flex-row justify-end gap-2" pointerEvents="box-none">
        {!isUnidentified(template) && (
          <View
            className={`rounded-control ${widthClass}`}
            style={isFloating ? shadows.overMap : undefined}
          >
            <Button
              variant="tinted"
              isCompact={isCompact}
              icon={isCompact ? undefined : 'repeat'}
              label="Same again"
              className="grow"
              onPress={() => setOpenTemplate(template)}
            />
          </View>
        )}
        <Button
          {...mainAction}
          isCompact={isCompact}
          icon={isCompact ? undefined : mainAction.icon}
          className={widthClass}
        />
      </View>
      {openTemplate && (
        <SameAgainSheet
          template={openTemplate}
          onSaved={handleSaved}
          onClose={() => setOpenTemplate(null)}
        />
      )}
    </View>
  );
}
