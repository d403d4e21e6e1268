export const delivery = {
  screenTitle: 'E-mail status',
  history: 'E-mails',
  showOlder: 'Show older e-mails',
  status: {queued: 'Queued', sent: 'Sent', failed: 'Failed'},
  title: {
    share_one: 'E-mail to {{count, integer}} address',
    share_other: 'E-mail to {{count, integer}} addresses',
    submission: 'Request to {{townHall}}',
    pdf: 'Request to print, to your e-mail',
  },
  explanation: {
    offline:
      'It will go out by itself the next time Hotar is open with a connection.',
    partlySent: 'Retry sends only to the addresses that failed.',
    signedOut: 'It will go out after you sign in again.',
    uploading: 'It is going out now. Keep Hotar open for a moment.',
    sending: 'It is going out now. You can close the app.',
    sent: 'The e-mail went out ({{time}}).',
  },
  offlineForm:
    'You are offline. The e-mail will go out by itself the next time Hotar is open with a connection.',
  recovery: {
    retry: 'Retry',
    review: 'Check and send again',
    pdf: 'Get the PDF to print',
  },
  cancel: {
    action: 'Cancel sending',
    title: 'Cancel this e-mail?',
    message:
      'It will not be sent, and what you entered for it will be deleted.',
    uncertainMessage:
      'Hotar will stop trying to send it. The connection broke during an attempt, so it may already have gone out; if so, it will show as sent.',
    keep: 'Keep it',
    done: 'Sending cancelled',
  },
  address: {
    replies: 'Replies will go to {{email}}.',
    pdf: 'The PDF will go to {{email}}.',
    unconfirmed: 'This address is not confirmed yet. Is it correct?',
    change: 'Change address',
  },
  share: {
    title: 'Share',
    contents:
      'Recipients get all its details, a sketch and the files. They need no account.',
    recipients: 'E-mail addresses',
    recipientsHint:
      'Type or paste up to {{limits.shareRecipients, integer}} addresses.',
    add: 'Add address',
    remove: 'Remove {{email}}',
    message: 'Message (optional)',
    send: 'Send',
  },
  submit: {
    title: 'Submit to town hall',
    name: 'Full name',
    namePlaceholder: 'As on your identity card',
    cnp: 'CNP',
    cnpPlaceholder: '13 digits',
    phone: 'Phone',
    postalAddress: 'Postal address (recommended)',
    postalAddressPlaceholder: 'Street, number, village, county',
    // Increment CONSENT_VERSION in core when this text changes.
    consent:
      'I agree to send my name, CNP, contact details and this parcel to the town hall.',
    noOfficeAddress:
      'We cannot e-mail this town hall yet. You can get the request as a PDF instead, print it, write in your CNP and hand it in.',
    consentMissing: 'Tick the box under the postal address.',
    cityRequired: 'Choose the county and city first.',
    confirmationRequired: 'Confirm the city first, at the top.',
    send: {submission: 'Send request', pdf: 'E-mail me the PDF'},
    preview: 'Read the request first',
    previewTitle: 'Your request',
    previewHint:
      'The town hall gets this text in Romanian, with a PDF sketch and the coordinates attached.',
    previewPdfHint:
      'The PDF has this text in Romanian, a sketch and the coordinates.',
    repeatTitle: 'Send another request?',
    repeatMessage:
      'You already made a request for this parcel ({{time}}). The town hall has 30 days to reply, and may close a repeated request without answering it.',
    repeatConfirm: 'Send again',
  },
  city: {
    change: 'Change the city',
    choose: 'Choose the city',
    search: 'City, commune or county',
    noMatches:
      'Nothing found. A village has no town hall of its own: search for its commune.',
    unknownTitle: 'Which town hall?',
    notDetected: 'We could not tell in which county and city the parcel lies.',
    notDetectedYet:
      'The county and city are detected when the parcel syncs. You can also choose them now.',
    addressUnknown: 'The office address is looked up when sending.',
    confirmTitle: 'In which city is your land?',
    confirmMessage:
      'The parcel is within 50 m of a city boundary. Choose the one named in your deed.',
  },
  deedNumbers: {
    prompt: 'Town halls find land by its tarla and parcelă numbers.',
    add: 'Add tarla and parcelă',
    hint: 'You will find them in your deed, often written as T 12, P 345/6.',
  },
  next: {
    title: 'What happens next',
    reply:
      'The town hall registers your request and should reply within 30 days, or 45 if it extends the term. It may ask you to sign the request.',
    print: 'Print the PDF from your e-mail, write in your CNP and sign it.',
    handIn:
      'Hand it in at the town hall and ask for a registration number. The reply is due within 30 days.',
    survey:
      'Free registration is done a whole sector at a time. When yours is due, an authorised surveyor measures the land.',
    display:
      'The results are displayed for 60 days. Check them, and ask for corrections if needed.',
    disclaimer:
      'A request does not register the land by itself, and a phone measurement does not replace an authorised survey.',
  },
  papers: {
    title: 'Papers to prepare',
    deed: 'A certified copy of the deed',
    identity: 'Your identity card',
    civilStatus:
      'Birth, marriage or death certificates, if the owner or the name has changed',
  },
};

export const deliveryErrors = {
  invalid_cnp: 'This CNP is not valid. Check each digit.',
  invalid_phone: 'Enter a phone number, such as 0722 123 456.',
  consent_required: 'Tick the box to send the request.',
  recipients_required: 'Enter at least one e-mail address.',
  too_many_recipients:
    'You can send to at most {{limits.shareRecipients, integer}} addresses at once.',
  share_limit_reached:
    'You can share at most {{limits.sharesPerDay, integer}} times in 24 hours. Try again tomorrow.',
  submission_limit_reached:
    'A parcel can be submitted at most {{limits.submissionsPerParcelPerDay, integer}} times in 24 hours. Try again tomorrow.',
  pdf_limit_reached:
    'You can get at most {{limits.mailedPdfsPerDay, integer}} PDFs by e-mail in 24 hours. Try again tomorrow.',
  parcel_required: 'Only parcels can be submitted to the town hall.',
  city_changed:
    'The parcel’s city changed after you prepared the request. Check it and send again.',
  city_not_found: 'This city is no longer in our list. Choose it again.',
  no_office_address: 'No office address on file',
  delivery_not_found: 'This e-mail is no longer in your account.',
  delivery_id_taken:
    'The e-mail could not be prepared. Check it and send again.',
  recipient_refused:
    'The receiving mail server refused the address. It may be wrong or no longer in use.',
  mail_unavailable: 'Our e-mail service did not answer. Try again.',
  send_interrupted:
    'Sending was interrupted, so the e-mail may or may not have arrived. Retry sends it again.',
  cancelled: 'Sending was cancelled.',
};
