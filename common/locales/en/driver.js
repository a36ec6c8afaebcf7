export default { tabs: { shift: 'Shift' } };
