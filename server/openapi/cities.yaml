paths:
  /cities:
    get:
      operationId: searchCities
      summary: Find cities by name or position
      description: >-
        With q, the cities that have a matching name in any language; those with places come first.
        With lat and lng, the city that the position is in, if any. With neither, the cities with
        the most places.
      security: []
      parameters:
        - $ref: './common.yaml#/parameters/Query'
        - { name: lat, in: query, schema: { $ref: './common.yaml#/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: './common.yaml#/schemas/Longitude' } }
      responses:
        '200':
          description: The matching cities.
          content:
            application/json:
              schema: { $ref: '#/schemas/CityList' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  City:
    type: object
    additionalProperties: false
    required:
      [id, name, nameAr, country, lat, lng, timeZone, placeCount, isDistrict, nearbyCityName]
    properties:
      id: { type: integer, description: The GeoNames id. }
      name: { type: string }
      nameAr: { type: string, nullable: true, description: Known for large cities. }
      country: { $ref: './common.yaml#/schemas/Country' }
      lat: { $ref: './common.yaml#/schemas/Latitude' }
      lng: { $ref: './common.yaml#/schemas/Longitude' }
      timeZone: { type: string }
      placeCount: { type: integer, description: The number of active places. }
      isDistrict: { type: boolean, description: Its places count towards the city around it. }
      nearbyCityName:
        type: string
        nullable: true
        description: Locates a district, or a town that shares its name with another in its country.

  CityList:
    type: object
    additionalProperties: false
    required: [items]
    properties:
      items: { type: array, maxItems: 20, items: { $ref: '#/schemas/City' } }
