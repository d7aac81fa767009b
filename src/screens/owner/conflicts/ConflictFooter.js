import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider.js';
import { listChangedRows } from './changedRows.js';
import ConflictSheet from './ConflictSheet.js';
import ReloadFooter from './ReloadFooter.js';

/**
 * Resolves a stale save of a form that is based on `copy`. It fetches the latest copy and, if that
 * differs in what the form edits, lets the user choose between it and their own values.
 *
 * @param {(copy: object) => { title: string, subtitle?: string }[]} props.describe what the form edits
 * @param {(latestCopy: object) => void} props.onRebase makes the latest copy the form's basis
 * @param {(latestCopy: object) => void} props.onDiscard replaces the form's values with the latest
 */
export default function ConflictFooter({ copy, fetchCopy, describe, onRebase, onDiscard }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [conflictingCopy, setConflictingCopy] = useState(null);
  const reload = useMutation({
    mutationFn: () => fetchCopy(),
    onSuccess(latestCopy) {
      if (JSON.stringify(describe(latestCopy)) !== JSON.stringify(describe(copy))) {
        setConflictingCopy(latestCopy);
        return;
      }
      onRebase(latestCopy);
      showToast(t('owner.conflict.none'));
    },
  });

  function takeLatestValues() {
    onDiscard(conflictingCopy);
    onRebase(conflictingCopy);
  }

  return (
    <>
      <ReloadFooter error={reload.error} isPending={reload.isPending} onReload={reload.mutate} />
      {conflictingCopy && (
        <ConflictSheet
          rows={listChangedRows(
            describe(copy),
            describe(conflictingCopy),
            t('owner.conflict.removed'),
          )}
          onTakeLatest={takeLatestValues}
          onKeepOwn={() => onRebase(conflictingCopy)}
          onClose={() => setConflictingCopy(null)}
        />
      )}
    </>
  );
}
