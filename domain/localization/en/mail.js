export default {
  mail_not_set_up: "Email isn't set up on this server, so nothing was sent. Share the PDF instead.",
  customer_has_no_email: 'This customer has no email address, so nothing was sent. Share the PDF instead.',
};
