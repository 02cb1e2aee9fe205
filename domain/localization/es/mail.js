export default {
  mail_not_set_up: 'Este servidor no tiene correo configurado, así que no se envió nada. Comparte el PDF.',
  customer_has_no_email:
    'Este cliente no tiene correo electrónico, así que no se envió nada. Comparte el PDF.',
};
