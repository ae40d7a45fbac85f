import { useEffect, useState } from 'react';

import type { CorrectionOffer } from '@/data/corrections/correction-store';
import type { Correction } from '@/data/corrections/corrections';
import { useAppData } from '@/hooks/use-app-data';

export type RewordingSearch =
  | { status: 'idle' | 'searching' }
  | { status: 'found'; corrections: Correction[] }
  | { status: 'failed'; error: unknown };

/** Asks the server for other wordings. Unmounting cancels the request. */
export function useRewordingSearch(offer: CorrectionOffer) {
  const { findRewordings } = useAppData().corrections;
  const [search, setSearch] = useState<RewordingSearch>({ status: 'idle' });
  const isSearching = search.status === 'searching';

  useEffect(() => {
    if (!isSearching) return;
    const controller = new AbortController();
    findRewordings(offer, controller.signal).then(
      (corrections) => setSearch({ status: 'found', corrections }),
      (error: unknown) => {
        if (!controller.signal.aborted) setSearch({ status: 'failed', error });
      },
    );
    return () => controller.abort();
  }, [findRewordings, isSearching, offer]);

  return { search, startSearch: () => setSearch({ status: 'searching' }) };
}
