export const common = {
  "back": "Back",
  "cancel": "Cancel",
  "close": "Close",
  "delete": "Delete",
  "done": "Done",
  "retry": "Try again",
  "save": "Save",
  "loading": "Loading",
  "optional": "Optional",
  "notSet": "Not set",
  "date": "Date",
  "time": "Time",
  "note": "Note",
  "today": "Today",
  "tomorrow": "Tomorrow",
  "yesterday": "Yesterday",
  "separator": " · ",
  "clearField": "Clear {{label}}",
  "increase": "Increase {{label}}",
  "decrease": "Decrease {{label}}",
  "tabs": {
    "Home": "Home",
    "Calendar": "Calendar",
    "Records": "Records",
    "Medicines": "Medicines",
    "Money": "Money"
  },
  "roles": {
    "patient": "Patient",
    "partner": "Partner"
  },
  "datePatterns": {
    "monthDay": "MMM d",
    "weekday": "EEE, MMM d",
    "long": "EEEE, MMMM d",
    "full": "MMM d, yyyy",
    "month": "MMMM yyyy",
"shortMonth": "MMM yyyy"
  },
  "sync": {
    "offline": "Offline. Changes stay on this phone.",
    "failed": "Couldn't save to the cloud, will retry",
    "unreachable": "Can’t reach the cloud. Your partner’s latest changes may be missing.",
    "savedLocally": "Saved on this phone",
    "partnerChanged": "Your partner just changed this",
    "rejected_one": "{{count}} change wasn’t saved. Review it.",
    "rejected_other": "{{count}} changes weren’t saved. Review them."
  },
  "editor": {
    "discardTitle": "Discard your changes?",
    "discardMessage": "What you entered here hasn’t been saved.",
    "discard": "Discard",
    "keepEditing": "Keep editing",
    "saveFailed": "Couldn’t save on this phone. Free up some storage and try again.",
    "deleted": "This record was just deleted on another phone.",
    "missingTitle": "This record is gone",
    "missingMessage": "It was deleted, here or on another phone.",
    "deleteMessage": "It will be removed from every phone. This can’t be undone."
  },
  "crash": {
    "title": "Something went wrong",
    "message": "Your saved records are safe."
  },
  "loadFailed": {
    "title": "Couldn’t load your records",
    "message": "Check your connection and this phone’s free storage, then try again."
  },
  "errors": {
    "unknown": "Something went wrong on our side. Please try again.",
    "network_error": "No connection. Check your signal and try again.",
    "rate_limited": "Too many tries. Please wait a few minutes.",
    "validation_failed": "That doesn’t look right. Check what you entered.",
    "invalid_code": "That code is wrong or has expired. Check it, or ask for a new one.",
    "mail_unavailable": "We couldn’t send the email. Please try again in a moment.",
    "invite_not_found": "We can’t find that code. Check it with your partner.",
    "own_invite": "This is your own invite. Send it to your partner.",
    "already_linked": "You’re already linked with a partner.",
    "couple_full": "This pair is already complete",
    "invite_used": "This invite has already been used. Ask for a new one.",
    "invite_expired": "This invite has expired. Ask for a new one.",
    "not_linked": "You’re no longer linked with a partner.",
    "not_patient": "Only the person who attends the clinic can do this."
  }
} as const;
