import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchListing } from '../../../api/ownership.js';
import Header from '../../../components/Header.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import ListingForm from './ListingForm.js';

/**
 * How one section of a listing maps to a form.
 *
 * @typedef {object} SectionForm
 * @property {string} section
 * @property {(listing: object, format: object) => object} toValues
 * @property {(values: object) => object} toEdit returns the section's part of the request body
 * @property {(listing: object, format: object) => { title: string, subtitle?: string }[]} describe
 *   returns what the section holds, to show after a conflict. `format` is useFormat's, with `t`.
 * @property {string} [summaryField] the field whose error message shows above the save button
 * @property {Record<string, string>} [fieldsByErrorCode] the field beside which a refusal shows
 */

/**
 * The screen of an editor. It loads the listing from the server, never from a cache, and renders
 * `children({ form, listing })` inside the form.
 */
export default function ListingEditor({ placeId, sectionForm, ...formProps }) {
  const { t } = useTranslation();
  // Held outside the query cache, so that no refetch or expired session resets the form.
  const [listing, setListing] = useState(null);
  const query = useQuery({
    queryKey: ['listingEditor', placeId, sectionForm.section],
    queryFn: ({ signal }) => fetchListing(placeId, { signal }),
    enabled: listing === null,
    gcTime: 0,
  });
  if (listing === null && query.data) setListing(query.data);

  if (listing) {
    return (
      <ListingForm
        listing={listing}
        sectionForm={sectionForm}
        onListingChange={setListing}
        {...formProps}
      />
    );
  }
  return (
    <Screen header={<Header title={t(`owner.section.${sectionForm.section}`)} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
