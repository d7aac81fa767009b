import { useTranslation } from 'react-i18next';
import { fetchListing } from '../../../api/ownership.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import PlaceTitleHeader from '../../place/PlaceTitleHeader.js';
import { useEditedCopy } from '../conflicts/useEditedCopy.js';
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

/** The screen of an editor. It loads the listing and renders `children({ form, listing })`. */
export default function ListingEditor({ placeId, sectionForm, ...formProps }) {
  const { t } = useTranslation();
  const { query, copy, setCopy } = useEditedCopy(
    ['listingEditor', placeId, sectionForm.section],
    (options) => fetchListing(placeId, options),
  );

  if (copy) {
    return (
      <ListingForm
        listing={copy}
        sectionForm={sectionForm}
        onListingChange={setCopy}
        {...formProps}
      />
    );
  }
  return (
    <Screen
      header={
        <PlaceTitleHeader placeId={placeId} title={t(`owner.section.${sectionForm.section}`)} />
      }
    >
      <QueryView query={query} />
    </Screen>
  );
}
