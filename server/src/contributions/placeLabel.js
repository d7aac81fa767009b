/** The API's PlaceLabel, as a column of a query that joins `places`. */
export const PLACE_LABEL_COLUMN = `json_build_object('id', places.id, 'name', places.name,
  'nameAr', places.name_ar, 'category', places.category, 'city', places.city,
  'status', places.status) AS place`;
