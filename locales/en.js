const number = new Intl.NumberFormat('en').format;
const count = (value, one, many = `${one}s`) => `${number(value)} ${value === 1 ? one : many}`;
const codes = (value) => count(value, 'code');
const scenes = (value) => count(value, 'scene');
const categories = (value) => count(value, 'category', 'categories');
const stories = (value) => count(value, 'story', 'stories');
const HOW_TO_RESTORE = 'To restore it, copy this whole text and open Settings in Stubbook.';
const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;
const date = (moment) =>
  new Date(moment).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

const INVISIBLE_CHARACTERS = {
  '\n': 'a line break',
  '\r': 'a line break',
  '\t': 'a tab',
  '\u00a0': 'a non-breaking space',
  '\u202f': 'a narrow space',
  '\u00ad': 'a soft hyphen',
  '\u200b': 'a zero-width space',
  '\u200e': 'an invisible direction mark',
  '\u200f': 'an invisible direction mark',
};

function nameInvisible(character) {
  const codePoint = character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0');
  return INVISIBLE_CHARACTERS[character] ?? `an invisible character (U+${codePoint})`;
}

export const TEXT = {
  appName: 'Stubbook',
  codes,
  scenes,
  joined: (...parts) => parts.filter(Boolean).join(' · '),
  counter: (value, limit) => `${number(value)} / ${number(limit)}`,

  actions: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    copy: 'Copy',
    copied: 'Copied',
    create: 'Create',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    edit: 'Edit',
    more: 'More',
    moreFor: (name) => `More for ${name}`,
    rename: 'Rename',
    retry: 'Retry',
    save: 'Save',
    saving: 'Saving…',
    scan: 'Scan',
    undo: 'Undo',
    deleteNamed: (name) => `Delete ${name}`,
    renameNamed: (name) => `Rename ${name}`,
    confirmDelete: (name) => `Delete “${name}”?`,
  },

  failures: {
    crash: { title: 'Something went wrong', hint: 'Your saved codes are untouched.' },
    unreadable: {
      title: "Couldn't open your scrapbook",
      hint:
        "The phone's storage couldn't be read. Nothing has been changed. " +
        "If Retry doesn't help, close Stubbook and open it again.",
    },
    newer: {
      title: 'Update Stubbook to open this scrapbook',
      hint: 'A newer version saved it. Nothing has been changed.',
    },
    write: "Couldn't save — try again",
    full: {
      categories: 'There is no room for more categories — delete some first',
      codes: 'There is no room for more codes — delete some first',
      scenes: 'There is no room for more scenes or notes — delete an old story first',
      stories: 'There is no room for more stories — delete some first',
    },
    copy: "Couldn't copy — try again",
  },

  recovery: {
    category: 'Recovered',
    untitled: 'Untitled code',
    restored: 'Your scrapbook was restored',
    restoredHint: "The phone's storage lost some of it, so Stubbook used its spare copy.",
    unreadable: (value) => `${count(value, 'item')} couldn't be read`,
    unreadableHint: "The phone's storage was damaged. Check that your tickets are all here.",
    restoredOthers: "The rest was restored from Stubbook's spare copy.",
  },

  fields: {
    name: 'Name',
    noName: 'Enter a name.',
    title: 'Title',
    noTitle: 'Enter a title.',
    note: 'Note',
    chosen: (label, name) => `${label}: ${name}`,
    tooManyMarks: 'This has too many accents or hidden characters to store.',
    tooLong: (excess, limit) => `${count(excess, 'character')} over the limit of ${limit}.`,
  },

  discard: {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep Editing',
  },

  lists: {
    reorder: (name) => `Reorder ${name}`,
    selected: (value) => (value > 0 ? `${number(value)} selected` : 'Tap codes to select them'),
    selectAll: 'Select All',
    selectNone: 'Select None',
    scrollForMore: 'Scroll for more',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: (name, position, total) => `${name} is now ${position} of ${total}`,
  },

  home: {
    search: 'Search',
    add: 'Add',
    quickScanHint: 'Read a code and copy its text',
    scanHint: 'Keep a ticket or card with the camera',
    picturesHint: 'Screenshots, many at once',
    filesHint: 'PDF tickets and Wallet passes',
    generateHint: 'Turn text into a QR code or barcode',
    categoryHint: 'A place to file codes',
    storyHint: 'Codes in order, with notes, for a trip',
    empty: 'No codes yet — scan one to start.',
    emptyHint: 'Tickets and cards stay on this phone, ready without a signal.',
    pinned: 'Pinned',
    showAll: 'Show All',
    showFewer: 'Show Fewer',
  },

  search: {
    label: 'Search codes',
    clear: 'Clear search',
    prompt: 'Find a code',
    promptHint: 'Search by title, note, category, story or the text inside the code.',
    none: 'No codes match',
    noneHint: 'Check the spelling, or try fewer words.',
  },

  scan: {
    saveTitle: 'Scan & Save',
    quickTitle: 'Quick Scan',
    saveHint: 'Point at a code to save it',
    quickHint: 'Point at a code to copy its text',
    torch: 'Torch',
    picture: 'Scan from a picture',
    denied: 'Camera access is off',
    deniedHint: 'Stubbook needs the camera to read codes. What it sees never leaves this phone.',
    openSettings: 'Open Settings',
    failed: "The camera didn't start",
    failedHint: 'Another app may be using it.',
    result: 'Scan result',
    save: 'Save…',
    again: 'Scan Again',
    reading: 'Reading…',
    closerLook: 'Take a Closer Look',
    closerFailed: "Couldn't take a closer look — try again",
    noCode: 'No code found. Move closer, and hold still.',
    swapped: 'Several codes were in view. This is the one inside the frame.',
    inView: (value) => `${codes(value)} were in view`,
    choose: 'Choose…',
    onlyTheStart: 'This is ticket data. Only its first few characters are on the clipboard.',
    unsavable: {
      scanOnly: 'This format can be read but not saved',
      tooLong: 'This text is over 2,000 characters, so it can be copied but not saved',
    },
  },

  importing: {
    titles: { pictures: 'From Pictures', files: 'From Files' },
    waiting: 'Waiting for your choice…',
    private: 'Read on this phone. No file is kept.',
    file: (value, total) => `File ${value} of ${total}`,
    page: (value, total) => `Page ${value} of ${total}`,
    again: 'Choose Again',
    chooseOne: 'Choose a code',
    failures: {
      noCode: () => 'No code found',
      unlisted: ({ formats }) => `Found ${formats.join(' and ')}, which Stubbook can't save`,
      password: () => 'This PDF needs a password. Open it, and take a screenshot of the code.',
      damaged: () => 'This file is damaged. Download it again.',
      unknownKind: () => "This isn't a picture, PDF or Wallet pass that Stubbook can open",
      unread: () => "This file couldn't be read. Try it again.",
      noPicker: () => "The phone didn't hand over your choice. Try again.",
      tooManyFiles: ({ limits }) => `Choose up to ${limits.files} files at a time`,
      tooLarge: ({ limits }) => `This file is over the limit of ${megabytes(limits.fileBytes)}`,
      tooManyPages: ({ limits }) => `This file is over the limit of ${limits.pages} pages`,
      tooManyCodes: ({ limits }) =>
        `This file would pass the limit of ${limits.codes} codes at a time`,
      passTooLarge: ({ limits }) =>
        `Its pass.json is over the limit of ${megabytes(limits.passBytes)}`,
    },
  },

  review: {
    title: (value) => `Review ${count(value, 'Code')}`,
    save: (value) => (value > 0 ? `Save ${count(value, 'Code')}` : 'Tick the codes to save'),
    enlarge: 'Enlarge the picture',
    shrink: 'Shrink the picture',
    checked: 'Checked',
    cantRedraw: "Can't redraw. Keep the original.",
    cameraOnly: 'Seen by the camera, but not in this picture. Not checked.',
  },

  check: {
    running: 'Checking the redraw…',
    matches: 'Checked: reads back exactly like the original',
    matchesTyped: 'Checked: reads back exactly as typed',
    differs: 'Its redraw read back as something else. Keep the original.',
    unchecked: 'Not checked against the original',
    notReadBack: "Not checked: the redraw wasn't read back",
    mayDiffer: 'A gate may read it differently.',
    bytesUnseen: 'The camera missed part of it. Keep the original.',
  },

  kinds: {
    boardingPass: 'Boarding pass',
    data: 'Ticket data',
    key: 'Sign-in key',
    link: 'Link',
    railTicket: 'Rail ticket',
    text: 'Text',
    wifi: 'Wi-Fi',
  },

  boardingPass: {
    route: (from, to) => `${from} → ${to}`,
    spokenRoute: (from, to) => `From ${from} to ${to}`,
    passenger: 'Passenger',
    flight: 'Flight',
    day: 'Day',
    seat: 'Seat',
    date: (day) => day.toLocaleDateString(undefined, { day: 'numeric', month: 'short' }),
  },

  wifi: {
    name: 'Network name',
    password: 'Password',
    security: 'Security',
    securities: { WPA: 'WPA', SAE: 'WPA3', WEP: 'WEP', nopass: 'None' },
    passwordNeeded: 'Needed, unless Security is None',
    hidden: 'Hidden network',
    copyPassword: 'Copy Password',
  },

  settings: {
    title: 'Settings',
    restoring: 'Restore a backup or story',
    fromClipboard: { title: 'Restore from Clipboard', detail: 'Copy its text first' },
    fromFiles: { title: 'From Files', detail: 'The same text, as a file' },
    about: 'About',
    privacy: {
      title: 'What stays private',
      detail:
        'There is no account, network or tracking. Stills, pictures and files are read on this ' +
        'phone and not kept. Nothing leaves unless you copy it.',
    },
    notices: 'Open-Source Notices',
    libraries: (name, others) => (others > 0 ? `${name} and ${others} more` : name),
    version: (version) => `Version ${version}`,
  },

  backup: {
    onlyHere: 'Your codes live only on this phone',
    never: 'No backup copied yet',
    last: (moment) => `Last backup copied on ${date(moment)}`,
    copy: 'Copy Backup',
    explanation:
      'A backup is one text. Paste it into a note, or send it to yourself. ' +
      'Whoever has the text has your codes and passwords.',
    headline: (moment, codeCount, storyCount) =>
      `Stubbook backup of ${date(moment)}: ${codes(codeCount)}, ${stories(storyCount)}. ${HOW_TO_RESTORE}`,
    partHeadline: (name, codeCount) =>
      `Stubbook backup of “${name}”: ${codes(codeCount)}. ${HOW_TO_RESTORE}`,
    storyHeadline: (name, codeCount) =>
      `Stubbook story “${name}”: ${codes(codeCount)}. ${HOW_TO_RESTORE}`,
    partsTitle: 'Copy a Category at a Time',
    tooLarge: 'Your scrapbook is too large for the clipboard',
    tooLargeHint: 'Copy one part, paste it somewhere safe, and come back for the next.',
    part: (value, total) => `Part ${value} of ${total}`,
    copyStory: 'Copy Story',
    copyStoryHint: 'A text for a companion. Whoever has it has its codes and notes.',
    storyTooLarge: 'This story is too large for the clipboard. Use Copy Backup in Settings.',
  },

  restore: {
    title: 'Backup Found',
    confirm: 'Restore',
    found: { codes, categories, stories, scenes },
    new: (value) => (value > 0 ? `${number(value)} new` : 'None new'),
    replaced: (value) =>
      value === 1
        ? '1 code has been replaced here since, and stays as it is'
        : `${codes(value)} have been replaced here since, and stay as they are`,
    safe: 'Only what is new is added. Nothing is deleted or overwritten.',
    nothingNew: 'Everything in this backup is already here.',
    done: 'Backup restored',
    noClipboard: "Couldn't read the clipboard — try again",
    notText: "Couldn't read that file as text",
    refused: 'Nothing Was Restored',
    refusals: {
      notABackup: {
        message: 'No Stubbook backup found',
        detail: 'Copy the whole text of a backup, and try again.',
      },
      cutShort: {
        message: 'This backup is cut short',
        detail: 'Copy all of it, from its first line to “STUBBOOK END”.',
      },
      damaged: {
        message: 'This backup is damaged',
        detail: 'Some of its text was changed or left out. Try another copy.',
      },
      newer: {
        message: 'This backup is from a newer version',
        detail: 'Update Stubbook, and try again.',
      },
      tooLarge: {
        message: 'This backup is over 10 MB unpacked',
        detail: 'Stubbook makes none that large.',
      },
    },
  },

  looks: {
    color: 'Colour',
    icon: 'Icon',
    hint: 'Tap a category for its colour and icon.',
    colored: (color) => `${color} in lists and on Home`,
    tints: {
      blue: 'Blue',
      orange: 'Orange',
      green: 'Green',
      pink: 'Pink',
      purple: 'Purple',
      yellow: 'Yellow',
      teal: 'Teal',
      red: 'Red',
    },
    icons: {
      folder: 'Folder',
      airplane: 'Plane',
      train: 'Train',
      ticket: 'Ticket',
      card: 'Card',
      cart: 'Trolley',
      wifi: 'Wi-Fi',
      home: 'House',
      restaurant: 'Cutlery',
      barbell: 'Weights',
      'musical-notes': 'Music',
      briefcase: 'Briefcase',
    },
  },

  replace: {
    title: 'Replace Code',
    picture: 'Picture',
    file: 'File',
    type: 'Type',
    confirm: 'Replace',
    warning: (title) => `The old code of “${title}” goes for good.`,
    whatStays: 'Its title, note, pin and scenes stay.',
    done: 'Code replaced',
  },

  generate: {
    title: 'Type & Generate',
    format: 'Format',
    label: 'Text',
    placeholders: { qr: 'A link, a note, anything', code128: 'A card or ticket number' },
    waiting: 'Live preview',
    tooThin: 'These bars will be too thin for many readers. A QR code would scan better.',
    useQr: 'Use QR instead',
    kind: 'What the code holds',
    useFormat: (format) => `Use ${format}`,
    productFits: (format) => `This is a valid ${format}, which is what tills expect.`,
    productInUse: (format) => `Drawn as ${format}, which is what tills expect.`,
    wrongCheckDigit: "If this is an EAN-13, check the digits: the last one doesn't fit the others.",
    smartPunctuation: 'The keyboard may have curled a quote or joined two dashes.',
    straighten: 'Straighten',
    errors: {
      blank: () => 'Type something other than blank space.',
      foreignCharacter: () => 'Code 128 supports plain letters, digits and symbols.',
      tooManyCharacters: ({ count: length, limit }, format) =>
        `${format} holds up to ${number(limit)} characters. This text has ${number(length)}.`,
      tooManyBytes: ({ count: bytes, limit }) =>
        `This text takes ${number(bytes)} bytes and a QR code holds ${number(limit)}. ` +
        'Accents, emoji and non-Latin letters take several each.',
      brokenCharacter: () => "This text has a damaged or control character that can't be drawn.",
    },
    culprit: ({ character, isVisible }) =>
      `Remove ${isVisible ? `“${character}”` : nameInvisible(character)}, or choose QR.`,
  },

  save: {
    title: 'Save Code',
    category: 'Category',
    story: 'Story',
    noStory: 'None',
    newStory: 'New story',
    newStoryChoice: 'New story…',
    andScanNext: 'Save and Scan Next',
    saved: (title) => `Saved “${title}”`,
    newCategory: 'New category',
    newCategoryChoice: 'New category…',
    firstCategory: 'My codes',
    duplicate: (title) => `Already saved as '${title}'`,
    duplicateInFormat: (title, format) => `Already saved as '${title}', but as ${format}`,
  },

  code: {
    label: (title, format) => `${title}, ${format} code`,
    data: (bytes) => `Ticket data, ${count(bytes, 'byte')}`,
    unnamed: (format) => `${format} code`,
    addOn: 'Add-on',
    preview: 'Preview',
    drawing: 'Drawing the code',
    cantRedraw: "Can't redraw",
    keepOriginal: "Stubbook can't draw this code exactly. Keep the original.",
    useOriginal: 'Show the original, or this text.',
    tooLargeForScreen: 'This code is too long for this screen. Show the original, or this text.',
    needsFullScreen: 'This code is so long that it needs the whole screen.',
    fullScreen: 'Show Full Screen',
    exitFullScreen: 'Exit full screen',
    details: 'Details',
    origins: { scanned: 'Scanned', generated: 'Generated' },
    origin: (origin, moment) => (moment ? `${origin} on ${date(moment)}` : origin),
    pin: 'Pin',
    unpin: 'Unpin',
    pinned: 'Pinned to Home',
    unpinned: 'Unpinned',
    smaller: 'Show smaller',
    larger: 'Show full size',
    previous: 'Previous code',
    next: 'Next code',
    announce: (position, total, title) => `Code ${position} of ${total}: ${title}`,
    addNote: 'Add Note',
    editNote: 'Edit Note',
    notePlaceholder: 'A PIN, or the number printed on the card',
    addToStory: 'Add to Story',
    added: (name) => `Added to “${name}”`,
    renameTitle: 'Rename Code',
    move: 'Move to…',
    moveTitle: 'Move to',
    moved: (name) => `Moved to “${name}”`,
    deleteMany: (codeCount) => `Delete ${codes(codeCount)}?`,
    deleteMessage: (codeCount, sceneCount) =>
      sceneCount > 0
        ? `This also removes ${scenes(sceneCount)} from your stories. It can't be undone.`
        : `${codeCount === 1 ? "It isn't" : "They aren't"} in any story. This can't be undone.`,
  },

  categories: {
    heading: 'Categories',
    editTitle: 'Edit Categories',
    newTitle: 'New Category',
    renameTitle: 'Rename Category',
    placeholder: 'Travel, Cards, Wi-Fi…',
    createFirst: 'Create your first category',
    none: 'No categories yet',
    noneHint: 'A category keeps related codes together, to swipe through.',
    empty: 'No codes in this category.',
    exists: (name) => `You already have “${name}”.`,
    created: (name) => `“${name}” added at the end of your categories`,
    sameCategory: 'Choose a different category.',
    holds: (codeCount) => `It holds ${codes(codeCount)}.`,
    moveCodes: (codeCount) => `Move ${codes(codeCount)} to another category`,
    deleteCodes: (codeCount) => `Delete ${codes(codeCount)} too`,
    scenesGo: (sceneCount) => `Also removes ${scenes(sceneCount)} from your stories`,
    deleteMessage: (codeCount, sceneCount) =>
      `${codes(codeCount)}${sceneCount > 0 ? ` and ${scenes(sceneCount)}` : ''} ` +
      "will be deleted too. This can't be undone.",
    emptyMessage: 'It holds no codes.',
  },

  stories: {
    heading: 'Stories',
    editTitle: 'Edit Stories',
    editorTitle: 'Edit Story',
    newTitle: 'New Story',
    renameTitle: 'Rename Story',
    placeholder: 'Weekend in Lisbon',
    createFirst: 'Plan your first story',
    none: 'No stories yet',
    noneHint: 'A story lines up the codes for a trip, with a note on each.',
    empty: 'Add scenes to this story.',
    emptyHint: "A scene is a saved code with a note, in the order you'll need it.",
    play: 'Play',
    startOver: 'Start Over',
    bookmark: (position, title) => `at ${position}, ${title}`,
    duplicate: 'Duplicate Story',
    duplicateHint: 'The same scenes and notes, for another trip',
    copySuffix: (value) => (value === 1 ? ' copy' : ` copy ${value}`),
    deleteMessage: 'Its scenes and notes go with it. Your codes stay in their categories.',
  },

  scene: {
    heading: 'Scenes',
    add: 'Add Scene',
    addPicked: (value) => (value > 0 ? `Add ${scenes(value)}` : 'Pick codes in order'),
    picked: (title, position) => `${title}, pick ${position}`,
    inStory: 'In this story',
    addAll: 'Add All',
    addAllOf: (category) => `Add All in ${category}`,
    newCode: 'New',
    newCodeTitle: 'Scan or import a new code',
    changeCode: 'Change Code',
    changeCodeHint: 'The scene keeps its note and position',
    toTop: 'Move to Top',
    toEnd: 'Move to End',
    noCodes: 'No saved codes yet',
    noCodesHint: 'Each scene shows a saved code. Scan one, and it joins the story.',
    addNote: 'Add a note',
    notePlaceholder: 'Gate, seat, time, what to say…',
    label: (position, title, note) =>
      [`Scene ${position}: ${title}`, note].filter(Boolean).join('. '),
    deleted: (title) => `Deleted ${title}`,
    canUndo: (title) => `Deleted ${title}. Undo is available.`,
    restored: (title) => `Restored ${title}`,
    previous: 'Previous scene',
    next: 'Next scene',
    upNext: (title) => `Next: ${title}`,
    last: 'Last scene',
    progress: (position, total) => `Scene ${position} of ${total}. Show all scenes`,
    announce: (position, total, title) => `Scene ${position} of ${total}: ${title}`,
  },
};
