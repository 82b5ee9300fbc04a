export default {
  texts: {},
  refusals: {
    bank_code_format: "Enter the bank's number, of up to three digits, such as 001 or 341.",
    branch_format: "Enter up to four digits, with a hyphen before the check digit if there is one: 1234 or 1234-5.",
    account_format: "Enter the account with a hyphen before its check digit, such as 12345-6.",
    agreement_format: "The agreement code has up to 20 letters and digits.",
    bank_details_needed: "Enter the organisation's bank details before making a file.",
    bank_file_payout_taken: "One of these payouts is no longer waiting to be paid, so no file was made. Choose again.",
    bank_file_was_sent: "The bank has already answered this file, so it cannot be voided. Upload its next return.",
    bank_file_voided: "This file was voided and must not be sent. Make a new one.",
    bank_file_outdated: "A payout in this file has been paid through another one. Sending it would pay twice.",
    bank_file_names_deleted: "Someone who was in this file has deleted their account, so it is no longer available.",
    return_empty: "The file is empty: there is nothing on line {{line}}. Download it from the bank again.",
    return_not_cnab:
      "Line {{line}} is not the header of a CNAB 240 return. Ask the bank for the payments return in that format.",
    return_is_remittance:
      "Line {{line}} says that this is a remittance, the file that goes to the bank. Upload the return that the bank gives back.",
    return_for_another: "Line {{line}} says that this return is for another organisation, with CNPJ {{cnpj}}.",
    return_cut_short: "The file is cut short at line {{line}}. Download it from the bank again.",
    return_lines_missing:
      "Line {{line}} counts {{declared}} lines, but the file has {{found}}. Download it from the bank again.",
    return_after_end:
      "Line {{line}} comes after the end of the return. Upload one file at a time, as the bank gave it.",
    return_line_too_long: "Line {{line}} has {{length}} characters, not 240. Upload the file as the bank gave it.",
    return_line_unreadable: "Line {{line}} is not a CNAB 240 record. Upload the file as the bank gave it.",
    return_bad_amount: "The amount on line {{line}} cannot be read. Upload the file as the bank gave it.",
    return_bad_codes: "The bank's codes on line {{line}} cannot be read. Upload the file as the bank gave it.",
  },
  notices: {},
};
