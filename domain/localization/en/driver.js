export default {
  proof_needed: 'Add a photo first.',
  choice_needed: 'Choose one.',
  phone_storage_full: "This couldn't be saved on the phone. Free some space, then try again.",
};
