import { Note } from '@/components/ui';

export default function RenewalNote() {
  return (
    <Note icon="refresh-circle" title="Renewal is cancelled separately">
      A plan renews until you cancel it under Subscriptions in your app store. Neither leaving
      Sumire nor moving to the free tier stops it. Once you cancel, you keep access until the period
      ends.
    </Note>
  );
}
