export default { tabs: { shift: 'Dienst' } };
