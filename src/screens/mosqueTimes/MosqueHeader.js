import Header from '../../components/Header.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePlace } from '../../hooks/usePlace.js';

/** A Header whose subtitle is the mosque's name. */
export default function MosqueHeader({ placeId, ...headerProps }) {
  const { formatName } = useFormat();
  const { data: place } = usePlace(placeId);
  return <Header subtitle={place && formatName(place)} {...headerProps} />;
}
