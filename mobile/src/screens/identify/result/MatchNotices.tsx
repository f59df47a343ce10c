import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';

export function SampleNotice() {
  return (
    <Notice
      title="Sample matches"
      message="This server has no fish model, so these aren’t from your photo."
      icon="flask"
    />
  );
}

export function MatchDisclaimer() {
  return (
    <Text variant="caption" className="px-4 text-center">
      A match is a best guess. Never decide to eat or keep a fish on a match alone.
    </Text>
  );
}
