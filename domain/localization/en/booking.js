export default {
  size_needed: 'Choose a size.',
  waste_needed: 'Choose what is going in.',
  dates_needed: 'Tap a drop-off day on the calendar.',
  street_missing: 'Add the street and city, like “100 Main St, Austin, TX 78701”.',
  pin_needed: 'Move the pin to the spot, or use your location.',
};
