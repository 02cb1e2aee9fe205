export default {
  zip_short: 'Un código postal tiene cinco dígitos y {{typed}} tiene menos. ¿Quisiste decir {{zip}}?',
  zip_unreadable:
    '“{{typed}}” no es un código postal. Escribe códigos de cinco dígitos o rangos como 78701-78705, separados por comas, espacios o líneas.',
  zip_range_backwards: 'El rango {{typed}} está al revés. Pon primero el código más bajo.',
  zip_range_wide:
    'El rango {{typed}} abarca más de {{max}} códigos postales. Revisa los extremos o divídelo.',
  zips_needed: 'Escribe al menos un código postal.',
  zips_too_many: 'Un negocio puede atender como máximo {{max, thousands}} códigos postales.',
  timezone_unknown: 'Elige una zona horaria, como America/Chicago.',
  time_invalid: 'Escribe una hora, como 7:00 am o 17:00.',
  day_ends_early: 'La jornada debe terminar después de empezar.',
  always_closed: 'Deja abierto al menos un día de la semana.',
  number_comma: '“{{typed}}” se puede leer de dos formas. Usa un punto para los decimales, como 8.25.',
};
