export default {
  zip_short: 'A ZIP has five digits, and {{typed}} is short. Did you mean {{zip}}?',
  zip_unreadable:
    '“{{typed}}” is not a ZIP. List five-digit ZIPs or ranges like 78701-78705, with commas, spaces or lines between them.',
  zip_range_backwards: 'The range {{typed}} runs backwards. Put the lower ZIP first.',
  zip_range_wide: 'The range {{typed}} covers more than {{max}} ZIPs. Check both ends, or split it up.',
  zips_needed: 'Enter at least one ZIP.',
  zips_too_many: 'A business can serve at most {{max, thousands}} ZIPs.',
  timezone_unknown: 'Choose a time zone, like America/Chicago.',
  time_invalid: 'Enter a time of day, like 7:00 am or 17:00.',
  day_ends_early: 'The working day must end after it starts.',
  always_closed: 'Leave at least one day of the week open.',
  number_comma: '“{{typed}}” could be read two ways. Use a period for decimals, like 8.25.',
};
