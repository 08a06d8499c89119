import { Note } from '@/components/ui';

/** Said before and after a date `isAgreed`, wherever there is no booking service. */
export default function NoTableNote({ isAgreed, isSample }) {
  return (
    <Note tone="warning" title={isAgreed ? 'No table is reserved' : 'No table will be reserved'}>
      {isSample
        ? 'Sample restaurants don’t exist, so agree on a real place together and reserve it yourselves.'
        : 'Sumire can’t book tables yet, so please reserve one yourselves.'}
    </Note>
  );
}
