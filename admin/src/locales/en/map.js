export default {
  unavailable: 'This browser cannot draw the map.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  car: 'The car',
};
