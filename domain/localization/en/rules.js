export default {
  not_found: "We couldn't find that. It may have been removed, or it isn't yours to see.",
  pickup_before_drop: "Pickup can't be before drop-off.",
  date_past: 'That day has passed. Choose {{date, day}} or later.',
  lead_time: "We need {{hours}} hours' notice. The earliest drop-off is {{date, day}}.",
  booking_window: 'We take bookings up to {{days}} days ahead. The last drop-off is {{date, day}}.',
  rental_too_long: 'A rental can last at most {{days}} days. Choose a pickup by {{date, day}}.',
  day_closed: "The trucks don't run on {{date, day}}. Choose another day.",
  day_full: 'The trucks are fully booked on {{date, day}}. Choose another day.',
  no_container: 'No {{size}} dumpster is free on {{date, day}}. Choose other dates or another size.',
  zip_not_served: "We don't deliver to ZIP {{zip}}.",
  zip_missing: 'Add the ZIP code to the address, like “Austin, TX 78701”.',
  waste_not_allowed: "{{waste}} can't go in the {{size}} dumpster. Choose another waste type or size.",
};
