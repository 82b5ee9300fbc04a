export default {
  texts: {
    subject: {
      COREN: "COREN registration",
      CRM: "CRM registration",
      OTHER: "council registration",
      NONE: "identity document",
    },
  },
  refusals: {
    profile_exists: "You already have a profile. Change it under Profile.",
    category_needed: "Choose your category, or type it after the number, as in 123456-ENF.",
    category_differs: "The number ends in {{stamped}}, but you chose {{chosen}}. Correct one of the two.",
    category_other_council: "This category belongs to another council. Correct one of the two.",
    file_empty: "This file is empty. Save or scan the document again.",
    file_type: "This file is neither a PDF nor a photo, whatever its name says. Send a PDF, JPEG or PNG.",
    file_heic: "This photo is in HEIC format. Send it from the phone app, or save it as a JPEG.",
    file_damaged: "This file is damaged or incomplete. Download it again, or take a new photo.",
    file_locked: "This PDF asks for a password. Save a copy without one, or send a photo.",
    file_too_many_pages: "This PDF has {{pages}} pages. Send only the document, in at most {{maximum}}.",
    picture_too_big: "This picture measures {{width}} × {{height}} pixels, which is too large. Send a smaller one.",
    too_many_credentials: "An account holds at most {{maximum}} credentials. Correct or resubmit one of yours.",
    professional_suspended: "This account is suspended. A reviewer must reinstate it first.",
    professional_not_suspended: "This account is not suspended.",
    nothing_to_recheck: "This professional has no approved credential to recheck.",
    already_suspended: "This is already suspended.",
    credential_decided: "This credential has already been decided.",
    credential_changed: "This case changed after you opened it. Read it again before you decide.",
    check_name_differs: "Approval needs the name to match. If it does not, reject the credential.",
    check_not_regular: "Approval needs a regular standing. If it is anything else, reject the credential.",
    check_category_differs: "The council shows another category than the one sent. Reject the credential.",
    specialty_not_grantable: "$t(common.specialty.{{specialty}}) needs another council or category.",
    valid_until_range: "Choose a date from today to {{years}} years ahead.",
    cpf_approved_elsewhere: "This CPF is already approved on another account.",
    registration_approved_elsewhere: "This registration is already approved on another account.",
  },
  notices: {
    credential_approved: {
      title: "Credential approved",
      body: "A reviewer checked your $t(credentials.subject.{{councilType}}). You can apply for shifts until {{validUntil, date}}.",
    },
    credential_rejected: {
      title: "Credential rejected",
      body: "Your $t(credentials.subject.{{councilType}}) was not approved. Read the reason and send it again.",
    },
    credential_expiring: {
      title: "Time to renew",
      body: "The check of your $t(credentials.subject.{{councilType}}) is valid until {{validUntil, date}}. Renew it to keep applying.",
    },
    credential_expired: {
      title: "Credential expired",
      body: "The check of your $t(credentials.subject.{{councilType}}) has expired. Renew it to apply again. Your earned pay is not affected.",
    },
    credential_recheck: {
      title: "Credential under review again",
      body: "A reviewer is checking your $t(credentials.subject.{{councilType}}) again. You can apply once it is approved.",
    },
    account_suspended: {
      title: "Account suspended",
      body: "You cannot apply for shifts. Read the reason under Credentials. Your earned pay is not affected.",
    },
    account_reinstated: { title: "Account reinstated", body: "Your suspension has ended." },
    allocation_uncovered: {
      title: "A confirmed professional is no longer verified",
      body: "No valid credential covers the person confirmed at {{site}} on {{startsAt, moment}}. You can release them.",
    },
    organisation_suspended: {
      title: "Organisation suspended",
      body: "A reviewer suspended your organisation and cancelled its future shifts. Hours already worked are still owed.",
    },
  },
};
