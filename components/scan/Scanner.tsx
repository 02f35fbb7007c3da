import { useState } from 'react';
import type { Candidate } from '@/core/scan/candidates/candidate';
import type { ReviewedRow } from '@/core/scan/candidates/review';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { ScanFault } from '@/services/recognition/watchCamera';
import { CameraDenied } from './CameraDenied';
import { CandidateRows } from './CandidateRows';
import { ScanBlocked } from './ScanBlocked';
import { Viewfinder } from './Viewfinder';

const FAULTS = {
  camera: {
    message: 'The camera is not working',
    detail: 'Check that it is allowed and that no other app is using it, then try again.',
  },
  engine: {
    message: 'The text reader is not working',
    detail: 'Try again, or add charms by hand. In a browser, the reader needs a connection to load.',
  },
};

type Props = {
  rows: ReviewedRow[];
  paused: boolean;
  onEdit: (candidate: Candidate) => void;
  onAddManually: () => void;
};

/** The camera over its rows. When the camera cannot run, the reason takes its place and the rows stay. */
export function Scanner({ rows, paused, onEdit, onAddManually }: Props) {
  const { access, ask } = useCameraAccess();
  const [fault, setFault] = useState<ScanFault | null>(null);

  const obstacle =
    access === 'denied' ? (
      <CameraDenied onRetry={ask} onAddManually={onAddManually} />
    ) : (
      fault && <ScanBlocked {...FAULTS[fault]} onRetry={() => setFault(null)} onAddManually={onAddManually} />
    );
  return (
    <>
      {!obstacle && <Viewfinder mayRun={access === 'granted' && !paused} onFault={setFault} />}
      <CandidateRows rows={rows} header={obstacle} onEdit={onEdit} />
    </>
  );
}
