import { Notice } from '@/components/feedback/Notice';

/** For a purchase that the store has charged and the server has not recorded yet. */
export function ActivationNotice() {
  return (
    <Notice
      tone="caution"
      icon="time"
      title="Nearly there"
      message="Your purchase went through. Creel keeps trying to reach its server, and your plan starts as soon as it does."
    />
  );
}
