import Header from '../../components/Header.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePlace } from '../../hooks/usePlace.js';

/** A Header whose subtitle is the name of the place. */
export default function PlaceTitleHeader({ placeId, ...headerProps }) {
  const { formatName } = useFormat();
  const { data: place } = usePlace(placeId);
  return <Header subtitle={place && formatName(place)} {...headerProps} />;
}
