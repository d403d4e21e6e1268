/** The wording of the mails that go to the applicant. */
export const APPLICANT_TEXTS = {
  en: {
    papersHeading: 'Papers to prepare',
    papers: [
      'A certified copy of the deed.',
      'Your identity card.',
      'Civil-status papers, where they apply (marriage, inheritance).',
    ],
    copy: {
      subject: 'Copy of your request',
      title: 'Your request was sent',
      formatIntroduction: (townHall: string, officeEmail: string) =>
        `We e-mailed your request to ${townHall} (${officeEmail}). This is your copy, with the CNP hidden. Sending the request does not register the land.`,
      stepsHeading: 'What happens next',
      steps: [
        'The town hall should give your request a registration number.',
        'Its reply is due 30 days after that, and it can take 15 more. The reply comes to this address.',
        'If you hear nothing, call the town hall. It may ask for a signed copy.',
      ],
      letterHeading: 'The request',
      footer:
        'You receive this copy because you sent a request with the Hotar app.',
    },
    pdf: {
      subject: 'Your request, ready to print',
      title: 'Your request is ready to print',
      formatIntroduction: (itemName: string) =>
        `The attached PDF holds the registration request for “${itemName}”, in Romanian. We have not sent it to the town hall.`,
      steps: [
        'Print all its pages.',
        'Write your CNP and the date on the blank lines, fill in any others, and sign.',
        'Hand it in at the town hall’s registry and ask for a registration number.',
      ],
      footer:
        'You receive this message because you asked for the PDF in the Hotar app.',
    },
  },
  ro: {
    papersHeading: 'Acte de pregătit',
    papers: [
      'O copie legalizată a actului de proprietate.',
      'Actul de identitate.',
      'Acte de stare civilă, dacă este cazul (căsătorie, moștenire).',
    ],
    copy: {
      subject: 'Copia cererii tale',
      title: 'Cererea ta a fost trimisă',
      formatIntroduction: (townHall: string, officeEmail: string) =>
        `Am trimis cererea ta prin e-mail la ${townHall} (${officeEmail}). Aceasta este copia ta, cu CNP-ul ascuns. Trimiterea cererii nu înseamnă că terenul este înregistrat.`,
      stepsHeading: 'Ce urmează',
      steps: [
        'Primăria ar trebui să dea cererii un număr de înregistrare.',
        'De atunci are 30 de zile să îți răspundă, termen care se poate prelungi cu 15 zile. Răspunsul vine la această adresă.',
        'Dacă nu primești niciun răspuns, sună la primărie. Îți poate cere un exemplar semnat.',
      ],
      letterHeading: 'Textul cererii',
      footer:
        'Primești această copie pentru că ai trimis o cerere cu aplicația Hotar.',
    },
    pdf: {
      subject: 'Cererea ta, gata de tipărit',
      title: 'Cererea ta este gata de tipărit',
      formatIntroduction: (itemName: string) =>
        `Fișierul PDF atașat conține cererea de înregistrare pentru „${itemName}”. Nu am trimis-o la primărie.`,
      steps: [
        'Tipărește toate paginile.',
        'Scrie CNP-ul și data pe liniile libere, completează ce mai lipsește și semnează.',
        'Depune cererea la registratura primăriei și cere un număr de înregistrare.',
      ],
      footer:
        'Primești acest mesaj pentru că ai cerut fișierul PDF în aplicația Hotar.',
    },
  },
};
