import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchClaimStatus, submitClaim } from '../../../api/ownership.js';
import Header from '../../../components/Header.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import SubmitFooter from '../../../components/SubmitFooter.js';
import { usePlace } from '../../../hooks/usePlace.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../../hooks/useWrite.js';
import PlaceHeaderCard from '../PlaceHeaderCard.js';
import ClaimFields from './ClaimFields.js';
import ClaimOutcome from './ClaimOutcome.js';

export default function ClaimPlaceScreen({ route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const placeQuery = usePlace(placeId);
  const queryKey = ['claimStatus', placeId];
  const statusQuery = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchClaimStatus(placeId, { signal }),
    staleTime: 0,
  });
  const place = placeQuery.data;
  const isFormVisible = Boolean(place) && statusQuery.data?.state === 'available';

  const [uploadProgress, setUploadProgress] = useState(0);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { role: null, proof: null },
  });
  const { isDirty } = formState;
  useUnsavedChangesGuard(isFormVisible && isDirty);
  const write = useWrite(
    (claim, options) => submitClaim(placeId, claim, { ...options, onProgress: setUploadProgress }),
    {
      successMessage: t('owner.claim.sent'),
      onSuccess: (claim) => queryClient.setQueryData(queryKey, { state: 'pending', claim }),
      // Someone else was first, and the screen says so instead of offering the form.
      onError: (error) => error.status === 409 && statusQuery.refetch(),
    },
  );
  const submitForm = handleSubmit((values) => write.submit(values));

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('owner.claim.title')}
      header={
        <Header title={t('owner.claim.title')}>{place && <PlaceHeaderCard place={place} />}</Header>
      }
      footer={
        isFormVisible && (
          <SubmitFooter
            write={write}
            label={t('owner.claim.send')}
            fieldErrors={formState.errors}
            progress={write.isPending ? uploadProgress : null}
            onSubmit={submitForm}
          />
        )
      }
    >
      <QueryView query={statusQuery} skeletonRowCount={3}>
        {({ state, claim }) =>
          state === 'available' ? (
            <QueryView query={placeQuery} skeletonRowCount={3}>
              {({ category }) => (
                <ClaimFields control={control} category={category} previousClaim={claim} />
              )}
            </QueryView>
          ) : (
            <ClaimOutcome placeId={placeId} state={state} claim={claim} />
          )
        }
      </QueryView>
    </Screen>
  );
}
