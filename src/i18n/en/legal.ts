interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

const privacy: LegalDocument = {
  title: 'Privacy',
  summary:
    'Your records stay on this phone. Onrecord has no account, no server, no ads, no analytics and no crash reporting.',
  sections: [
    {
      heading: 'What is stored',
      body: 'The records you enter, the files you attach, unfinished forms, your settings and whether you have Pro. They are kept in the app’s private storage, protected by your phone’s own encryption. The makers of Onrecord cannot see them.',
    },
    {
      heading: 'When something leaves this phone',
      body: 'Only when you share an export, a backup, a report or a file, or copy text. Shared files are not encrypted, and the app or person you send them to decides what happens next.',
    },
    {
      heading: 'Backups',
      body: 'Onrecord keeps your records out of iCloud and Google backups. If this phone is lost or the app is removed, only a backup that you made yourself can bring them back.',
    },
    {
      heading: 'Camera, photos and scanned text',
      body: 'The camera is used only when you scan, and Onrecord receives only the photos and files you pick. Text in them is recognized on this phone and used only for search. iPhone uses Apple Vision. Android uses Google ML Kit, which is built to send Google usage statistics, never images or text. Onrecord has no internet permission on Android, which blocks those reports, but it cannot control what Google Play services records by itself.',
    },
    {
      heading: 'Purchases',
      body: 'Apple or Google handles payment under its own privacy policy. Onrecord asks the store for prices and whether you have Pro. It never sees your payment details, and the store never sees your records.',
    },
    {
      heading: 'Reminders and the widget',
      body: 'Reminders are scheduled on this phone and name only the kind of deadline and its date. The widget shows the same. It adds treatment names only if you turn that on, and shows only counts while the app lock is on.',
    },
    {
      heading: 'App lock',
      body: 'Your phone checks your face, fingerprint or passcode. Onrecord learns only whether the check passed.',
    },
    {
      heading: 'Deleting',
      body: 'Deleted records stay in Recently Deleted for 30 days and are erased, with their files, the next time the app starts after that. “Delete now” and “Delete all data” erase them at once. Copies you have already shared are not affected.',
    },
  ],
};

const terms: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Onrecord is a personal organizer. Your records are yours, and you can read, edit and export them with or without Pro.',
  sections: [
    {
      heading: 'Using Onrecord',
      body: 'You may use Onrecord on your own devices to keep records for yourself and for people you care for. The standard license terms of the store you got it from also apply.',
    },
    {
      heading: 'Your records',
      body: 'Records are stored only on this phone. Keeping a backup is up to you, because the makers of Onrecord have no copy to recover.',
    },
    {
      heading: 'The free plan and Pro',
      body: 'The free plan limits how many treatments, requests, communications and reference numbers you can add. Pro removes those limits and adds PDF reports. Monthly and Lifetime unlock the same features.',
    },
    {
      heading: 'Onrecord Pro Monthly',
      body: 'Monthly is a one-month subscription, charged to your store account at the price shown when you confirm. It renews each month unless you cancel at least 24 hours before the month ends. You can cancel in your store account’s subscription settings, and Pro stays on until the end of the paid month. Removing the app does not cancel it.',
    },
    {
      heading: 'Onrecord Pro Lifetime',
      body: 'Lifetime is a single payment that does not renew. Buying it does not cancel a Monthly subscription, so that needs to be cancelled separately.',
    },
    {
      heading: 'Refunds and restoring',
      body: 'Apple or Google handles refunds under its own rules. “Restore purchases” brings Pro to another phone that uses the same store account. It does not bring your records.',
    },
    {
      heading: 'When Pro ends',
      body: 'Nothing is deleted or locked. Reports are hidden, and the free limits apply to adding and restoring records.',
    },
    {
      heading: 'No advice and no warranty',
      body: 'Onrecord gives no medical or legal advice and is provided as it is. As far as the law allows, its makers are not liable for missed deadlines, lost records or an insurer’s decisions. These terms do not limit your rights under consumer law.',
    },
  ],
};

const disclaimer: LegalDocument = {
  title: 'Disclaimer',
  summary: 'Onrecord is a personal organizer. It gives no medical or legal advice.',
  sections: [
    {
      heading: 'Go by your notice',
      body: 'The deadline reference is general guidance. Time limits differ by plan and by state, and they change. The dates on your insurer’s notice are the ones that count.',
    },
    {
      heading: 'Nothing is sent for you',
      body: 'Onrecord does not write appeal letters, submit claims or contact your insurer. Recording an appeal here does not file it.',
    },
    {
      heading: 'Reminders can be late',
      body: 'Your phone can delay or silence a notification, for example to save battery. Reminders and reports are only as accurate as the dates you enter.',
    },
    {
      heading: 'Independent',
      body: 'Onrecord is not connected with any insurer, health provider or government agency.',
    },
  ],
};

export const legalStrings = { privacy, terms, disclaimer };
