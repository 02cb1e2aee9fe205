export default {
  not_found: 'No lo encontramos. Puede que se haya eliminado o que no tengas acceso.',
  pickup_before_drop: 'La recogida no puede ser antes de la entrega.',
  date_past: 'Ese día ya pasó. Elige el {{date, day}} o después.',
  lead_time: 'Necesitamos {{hours}} horas de anticipación. La primera entrega posible es el {{date, day}}.',
  booking_window:
    'Aceptamos reservas con hasta {{days}} días de anticipación. La última entrega posible es el {{date, day}}.',
  rental_too_long:
    'Una renta puede durar como máximo {{days}} días. Elige la recogida para el {{date, day}} o antes.',
  day_closed: 'Los camiones no salen el {{date, day}}. Elige otro día.',
  day_full: 'Ya no hay cupo el {{date, day}}. Elige otro día.',
  no_container:
    'No hay ningún contenedor de {{size}} libre el {{date, day}}. Elige otras fechas u otro tamaño.',
  zip_not_served: 'No entregamos en el código postal {{zip}}.',
  zip_missing: 'Agrega el código postal a la dirección, como “Austin, TX 78701”.',
  waste_not_allowed:
    '{{waste}} no puede ir en el contenedor de {{size}}. Elige otro tipo de residuo u otro tamaño.',
};
