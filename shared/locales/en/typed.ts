export default {
  texts: {
    mismatch: {
      category:
        "The category $t(credentials.category.{{category}}) does not cover this shift, which is for $t(common.specialty.{{specialty}}).",
      specialty: "No approved credential covers this shift, which is for $t(common.specialty.{{specialty}}).",
      date: "The credential is valid only until {{validUntil, date}}. It must be renewed for this shift.",
    },
  },
  refusals: {
    phone_format: "Type the area code and the number, such as (11) 98765-4321.",
    phone_foreign: "This number is from another country. Use a Brazilian phone.",
    phone_service_number: "This is a service number, like an 0800. Use a mobile or a landline.",
    phone_no_area_code: "The area code is missing. Type it first, as in (11) 98765-4321.",
    phone_unknown_area_code: "There is no area code {{areaCode}}. Check the first two digits.",
    phone_ninth_digit: "After the area code, a mobile has 9 digits and starts with 9. Check for a missing digit.",
    cpf_format: "A CPF has 11 digits and no letters. Type them all, including any leading zero.",
    cpf_is_cnpj: "This looks like a CNPJ. Type your own CPF, with 11 digits.",
    cpf_check_digits: "This CPF is not valid. Compare each digit with your document.",
    cnpj_format: "A CNPJ has 12 digits or unaccented letters, then 2 digits. Type all 14.",
    cnpj_is_cpf: "This looks like a CPF. Type the organisation's CNPJ, with 14 characters.",
    cnpj_check_digits: "This CNPJ is not valid. Check each character, above all the letter O and zero.",
    pix_key_is_code: "This is a Pix copy-and-paste code, not a key. Copy the key from “My keys” in your bank's app.",
    pix_key_landline: "A landline cannot be a Pix key. Use a mobile or another type of key.",
    pix_key_email: "This e-mail cannot be a Pix key. Type it like name@example.com, with no spaces or accents.",
    pix_key_email_too_long: "An e-mail key has at most {{maximum}} characters. Use another key.",
    pix_key_random: "A random key has 32 digits and letters from a to f. Copy it from your bank's app.",
    money_format: "Type the amount in figures, with a comma before the cents, such as 1.234,56.",
    money_ambiguous: "This amount can be read in two ways. Use a comma only before the cents, such as 1200,00.",
    money_not_positive: "The amount must be at least R$ 0,01.",
    money_too_large: "This amount has too many digits. Check it and type it again.",
    council_number_format: "Type the registration number as it is on your card, such as 123456.",
    council_number_several: "There is more than one number here. Type only the registration, with no RQE.",
    council_number_short: "A registration has at least 4 digits. If yours is shorter, put zeros in front: {{padded}}.",
    council_number_long: "A registration has at most 10 digits. Check the number on your card.",
    council_number_unknown_mark:
      "“{{mark}}” is not part of a registration with this council. Remove it, or check the council you chose.",
    council_number_other_council:
      "This number is from {{council}}, but you chose another council. Correct one of the two.",
    council_number_other_state: "This number is from {{typedUf}}, but you chose {{councilUf}}. Correct one of the two.",
    council_number_two_states:
      "This names two states, {{first}} and {{second}}. Which is the registration from? Leave only that one.",
    council_number_two_categories: "This names two categories. Send one credential for each.",
    council_number_student:
      "EME is a foreign student's permit and does not allow shifts. Type a full CRM registration.",
    date_format: "Type the day, month and year, such as 10/02/2027.",
    date_not_in_calendar: "This date does not exist. The day comes first, then the month.",
    date_year: "The year must be from 2000 to 2099. Check its digits.",
    time_format: "Type a time from 00:00 to 23:59, such as 19:00 or 19h30.",
    schedule_ends_first: "The end must come after the start. Correct one of the two.",
    schedule_too_short: "A shift lasts at least one minute. Set a later end.",
    schedule_too_long: "A shift lasts at most 24 hours. Split it into two.",
    not_verified: "Shifts need an approved credential. See its status under Profile.",
    credential_mismatch: "$t(typed.mismatch.{{cause}})",
    too_early: "Check-in opens {{minutes}} minutes before the start. Try again then.",
    too_late: "This shift has ended, so check-in is closed. If you worked it, ask the manager to confirm your times.",
    poor_accuracy:
      "Your location is not precise enough. Turn on precise location, move near a window or outdoors, and try again.",
    mocked_location: "Your phone is reporting a simulated location. Turn off the mock location app and try again.",
    outside_geofence:
      "You are {{distanceM, distance}} from the site. Come within {{geofenceM, distance}} of it and try again.",
  },
  notices: {},
};
