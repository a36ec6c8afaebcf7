/** The built-up city west of the Suriname River. */
export const FIRST_SERVICE_AREA = {
  type: 'Polygon',
  coordinates: [
    [
      [-55.23, 5.86],
      [-55.23, 5.806],
      [-55.226, 5.78],
      [-55.19, 5.775],
      [-55.164, 5.768],
      [-55.152, 5.783],
      [-55.161, 5.798],
      [-55.163, 5.812],
      [-55.158, 5.82],
      [-55.135, 5.824],
      [-55.112, 5.833],
      [-55.098, 5.852],
      [-55.095, 5.874],
      [-55.115, 5.88],
      [-55.15, 5.877],
      [-55.185, 5.868],
      [-55.23, 5.86],
    ],
  ],
};

export const up = (query) =>
  query(`INSERT INTO service_areas (name, polygon) VALUES ('Paramaribo', $1)`, [
    JSON.stringify(FIRST_SERVICE_AREA),
  ]);
