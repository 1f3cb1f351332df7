export const costs = {
  "title": "Cost",
  "newTitle": "New cost",
  "save": "Save cost",
  "amount": "Amount",
  "yen": "yen",
  "category": "Category",
  "categories": {
    "consultation": "Consultation",
    "medication": "Medication",
    "transport": "Transport",
    "other": "Other"
  },
  "deductible": {
    "label": "Counts toward the medical-expense deduction?",
    "hint": "Certificates and parking don’t count. Some other fees do.",
    "yes": "Deductible",
    "no": "Not deductible"
  },
  "payee": "Paid to",
  "payeePlaceholder": "Clinic, pharmacy or railway",
  "date": "Payment date",
  "recipient": "Who was treated",
  "delete": "Delete this cost",
  "deleteTitle": "Delete this cost?"
} as const;
