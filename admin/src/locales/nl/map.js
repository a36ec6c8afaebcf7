export default {
  unavailable: 'Deze browser kan de kaart niet tonen.',
  zoomIn: 'Inzoomen',
  zoomOut: 'Uitzoomen',
  car: 'De auto',
};
