// All but English are model-translated.
const WORDING = new Map<string, [headline: string, advice: string]>([
  [
    'es',
    [
      'Tu código de Tidykin es {code}',
      'Introdúcelo en la app en un plazo de 10 minutos. No lo compartas con nadie. Si no lo has pedido, ignora este mensaje.',
    ],
  ],
  [
    'fr',
    [
      'Votre code Tidykin est {code}',
      'Saisissez-le dans l’app dans les 10 minutes. Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez ce message.',
    ],
  ],
  [
    'it',
    [
      'Il tuo codice Tidykin è {code}',
      'Inseriscilo nell’app entro 10 minuti. Non condividerlo con nessuno. Se non l’hai richiesto, ignora questo messaggio.',
    ],
  ],
  [
    'de',
    [
      'Dein Tidykin-Code lautet {code}',
      'Gib ihn innerhalb von 10 Minuten in der App ein. Teile ihn mit niemandem. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.',
    ],
  ],
  [
    'pt-BR',
    [
      'Seu código do Tidykin é {code}',
      'Digite-o no app em até 10 minutos. Não o compartilhe com ninguém. Se você não o solicitou, ignore esta mensagem.',
    ],
  ],
  [
    'zh-Hans',
    [
      '你的 Tidykin 验证码是 {code}',
      '请在 10 分钟内在应用中输入，不要告诉任何人。如果这不是你本人的操作，请忽略此邮件。',
    ],
  ],
  [
    'zh-Hant',
    [
      '你的 Tidykin 驗證碼是 {code}',
      '請在 10 分鐘內於 App 中輸入，不要告訴任何人。如果這不是你本人的操作，請忽略此郵件。',
    ],
  ],
  [
    'ja',
    [
      'Tidykin の確認コード: {code}',
      '10 分以内にアプリで入力してください。このコードは誰にも教えないでください。心当たりがない場合は、このメールを無視してください。',
    ],
  ],
  [
    'ko',
    [
      'Tidykin 인증 코드: {code}',
      '10분 이내에 앱에 입력하세요. 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일을 무시하세요.',
    ],
  ],
  [
    'nl',
    [
      'Je Tidykin-code is {code}',
      'Voer de code binnen 10 minuten in de app in. Deel hem met niemand. Heb je er niet om gevraagd, negeer dan dit bericht.',
    ],
  ],
  [
    'ru',
    [
      'Ваш код Tidykin: {code}',
      'Введите его в приложении в течение 10 минут. Никому его не сообщайте. Если вы не запрашивали код, просто проигнорируйте это письмо.',
    ],
  ],
  [
    'tr',
    [
      'Tidykin kodunuz: {code}',
      'Kodu 10 dakika içinde uygulamaya girin. Kimseyle paylaşmayın. Bu kodu siz istemediyseniz bu iletiyi yok sayın.',
    ],
  ],
  [
    'ar',
    [
      'رمز Tidykin الخاص بك هو {code}',
      'أدخِله في التطبيق خلال 10 دقائق. لا تشاركه مع أي شخص. إذا لم تطلبه، فتجاهل هذه الرسالة.',
    ],
  ],
  [
    'he',
    [
      'הקוד שלך ל-Tidykin הוא {code}',
      'יש להזין אותו באפליקציה בתוך 10 דקות. אין לשתף אותו עם אף אחד. אם לא ביקשת קוד, אפשר להתעלם מההודעה הזו.',
    ],
  ],
]);

const ENGLISH = [
  'Your Tidykin code is {code}',
  'Enter it in the app within 10 minutes. Do not share it with anyone. If you did not ask for it, ignore this message.',
];

export function codeMessage(language: string, code: string) {
  const [headline, advice] = WORDING.get(language) ?? ENGLISH;
  const subject = headline.replace('{code}', code);
  return { subject, text: `${subject}\n\n${advice}\n` };
}
