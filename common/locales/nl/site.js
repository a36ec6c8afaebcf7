export default {
  languageName: 'Nederlands',
  callDispatch: 'Bel de centrale',
  home: {
    title: 'Elektrische ritten in Paramaribo, voor een vaste prijs',
    intro:
      'Een privérit voor maximaal {{seats}} personen, met een van onze eigen chauffeurs. Je weet de prijs voordat je boekt.',
    call: 'Voor een vraag over een rit, of als je iets in de auto hebt laten liggen.',
    fare: {
      title: 'De ritprijs',
      hailingFee: 'Starttarief',
      perKm: 'Per kilometer',
      minimum: 'Minimumprijs',
      example:
        'Een rit van {{exampleKm}} km kost {{exampleFare}}, hoe druk of laat het ook is. Bedragen zijn in Amerikaanse dollars.',
    },
    how: {
      title: 'Zo werkt het',
      steps: [
        'Log met je mobiele nummer in op de Tyari-app.',
        'Zeg waar je heen wilt, bekijk de prijs en bevestig.',
        'Volg je auto op de kaart en betaal met je betaalkaart in de auto.',
      ],
    },
    area: {
      title: 'Waar we rijden',
      rule: 'Een rit begint en eindigt in ons servicegebied: {{areas}}.',
      picture: 'De omtrek van het servicegebied',
      includes: 'Daarin liggen onder meer {{names}}.',
      none: 'We nemen op dit moment geen ritten aan. Kijk later nog eens.',
    },
  },
  deletion: {
    title: 'Je account verwijderen',
    intro:
      'Verwijder hier je Tyari-account, zonder de app. Je hebt alleen de telefoon nodig waarop je sms ontvangt.',
    call: 'Als je je nummer niet meer hebt, of hulp nodig hebt.',
    phone: {
      label: 'Telefoonnummer',
      hint: 'We sturen je een code per sms. Begin een nummer buiten Suriname met + en de landcode.',
      invalid: 'Vul je mobiele nummer in, zoals 741 2345.',
      submit: 'Code versturen',
    },
    code: {
      label: 'Code van {{digits}} cijfers',
      hint: 'Vul de code in uit de sms aan {{phone}}. Verwijderen kan niet ongedaan worden gemaakt.',
      invalid: 'Vul de {{digits}} cijfers uit de sms in.',
      submit: 'Verwijder mijn account',
      resend: 'Nieuwe code',
      changeNumber: 'Nummer wijzigen',
    },
    deleted: {
      title: 'Je account is gesloten',
      text: 'Je bent overal uitgelogd. Je persoonsgegevens worden binnen {{erasedWithinDays}} dagen gewist.',
    },
    noAccount: {
      title: 'Er is niets te verwijderen',
      text: '{{phone}} heeft geen Tyari-account. Was er een account dat {{riderSessionDays}} dagen niet is gebruikt, dan is dat nu gesloten en worden de persoonsgegevens binnen {{erasedWithinDays}} dagen gewist.',
    },
    effects: {
      title: 'Wat verwijderen doet',
      items: [
        'Je wordt meteen op elke telefoon uitgelogd. Een lopende rit moet eerst afgelopen zijn.',
        'Je naam, nummer, adressen, routes, notities en opmerkingen worden binnen {{erasedWithinDays}} dagen gewist, ook uit back-ups. Dat geldt ook voor de foto en personeelsgegevens van een chauffeur.',
        'Bonnen blijven in onze boekhouding met bedrag, afstand en tijd, maar zonder je naam of adressen.',
        'Loopt er nog iets, zoals een onbetaalde rit, een klacht of een blokkade, dan houden we je gegevens hoogstens {{heldDays}} van die dagen vast. Zo lang geldt ook een blokkade.',
        'Log je opnieuw in, dan krijg je een nieuw, leeg account.',
      ],
    },
  },
  expiredReceipt: {
    title: 'Deze link is verlopen',
    intro:
      'Een link naar een bon werkt {{receiptLinkDays}} dagen. Log met hetzelfde nummer in op de Tyari-app om al je bonnen te zien.',
    call: 'Om een kopie van je bon te vragen.',
  },
  privacy: {
    title: 'Privacyverklaring',
    intro:
      'Wat Tyari over je bewaart, wie het ziet en hoe lang. We verkopen geen gegevens, tonen geen reclame en bewaren nooit je kaartnummer.',
    responsible: 'Verantwoordelijk voor je gegevens: {{company}}.',
    kept: 'Hoe lang:',
    deleteWithoutApp: 'Je account verwijderen zonder de app',
    call: 'Om te vragen wat we over je bewaren, het te laten verbeteren of een klacht in te dienen.',
    sections: [
      {
        title: 'Wat we bewaren',
        items: [
          {
            name: 'Je account',
            text: 'Je mobiele nummer, voornaam, taal en opgeslagen plekken, zodat je kunt inloggen en boeken. Ook je eerdere nummers, notities van onze medewerkers over jou, en een blokkade met de reden.',
            kept: 'tot je je account verwijdert. Na {{riderSessionDays}} dagen zonder gebruik opent het alleen met je voornaam, en wordt het verwijderd als iemand anders het nummer gaat gebruiken.',
          },
          {
            name: 'Je ritten',
            text: 'Het ophaalpunt, de bestemming, de route, de tijden en de prijs, je notitie en standaardberichten voor de chauffeur, waarom een rit is geannuleerd, waar je bent overgestapt, je beoordeling en opmerkingen, en welke chauffeur en passagier we niet meer koppelen. Die hebben we nodig om je te vervoeren, mensen te beschermen en klachten te behandelen.',
            kept: 'tot je je account verwijdert. Een prijs die je opvroeg maar niet boekte, is binnen {{leftoverDays}} dagen weg.',
          },
          {
            name: 'Je reserveringen',
            text: 'De tijd, ophaalplek, bestemming, route, prijs en notitie van een rit die je vooruit boekt. Onze centrale ziet ze met je naam en nummer.',
            kept: 'als deel van de rit. Een geannuleerde is binnen {{leftoverDays}} dagen na de afgesproken tijd weg. Als je je account verwijdert, worden ze geannuleerd.',
          },
          {
            name: 'Telefonisch boeken',
            text: 'Als jij of een receptie om een auto belt, maken we een account met je naam en het nummer dat belde. Zonder de app krijg je sms-berichten. Wie de links daarin heeft, kan de rit volgen of {{receiptLinkDays}} dagen de bon lezen.',
            kept: 'tot je ons vraagt het te verwijderen. Is er geen rit geboekt, dan hoogstens {{leftoverDays}} dagen.',
          },
          {
            name: 'Betalingen en bonnen',
            text: 'Je betaalt op de terminal in de auto. We noteren het bedrag, het tijdstip en de korte autorisatiecode op de terminalbon, en elke terugbetaling met de reden. Op een bon blijft je voornaam van die dag staan.',
            kept: 'voor onze boekhouding, zonder einddatum. Na het verwijderen van je account staan er geen naam, nummer of adressen meer in.',
          },
          {
            name: 'De locatie van een passagier',
            text: 'Als je het toestaat, gebruikt de app je locatie zolang hij open is, voor een ophaalpunt, plekken in de buurt en de wachttijd. Boeken kan ook zonder.',
            kept: 'alleen als ophaalpunt van een rit of prijs, als adres dat je opslaat, of bij een alarm. Zoekopdrachten bewaren we niet.',
          },
          {
            name: 'De locatie van een chauffeur',
            text: 'Tijdens een dienst stuurt de app je positie door, ook op de achtergrond en met de telefoon vergrendeld. Zo geven we je ritten in de buurt en zien passagiers hun auto. Het stopt als de dienst eindigt.',
            kept: 'tussen ritten alleen de laatste positie, tot de dienst eindigt. Tussen ritten bewaren we geen gereden route.',
          },
          {
            name: 'Waar de auto tijdens een rit reed',
            text: 'De gereden route, vanaf dat de chauffeur onderweg is tot de rit voorbij is, en waar de chauffeur op elke stap tikte. We gebruiken die voor de veiligheid en bij klachten. Onze medewerkers krijgen een melding bij een grote omweg, een lange stop, het verlaten van het servicegebied, of een aankomst of einde ver van de opgegeven plek. Ook als een auto van het ophaalpunt naar de bestemming van een net geannuleerde rit rijdt; daarvan bewaren we alleen de melding. Alleen onze centrale kan een gereden route inzien, en elke inzage wordt vastgelegd.',
            kept: '{{trackDays}} dagen, of tot de gegevens van de passagier of de chauffeur zijn gewist, als dat eerder is. Een deel dat zonder bereik is gereden, blijft op de telefoon van de chauffeur tot het is verstuurd.',
          },
          {
            name: 'Rijtijden',
            text: 'Elke gereden tijd telt mee in gemiddelden per uur, afstand en zone van 500 m of meer, waarmee we aankomsttijden schatten. Ze bevatten geen naam, auto, adres of lijst van ritten.',
            kept: 'zonder einddatum, omdat ze over niemand gaan.',
          },
          {
            name: 'De personeelsgegevens van een chauffeur',
            text: 'Je volledige naam, foto, werknummer, auto, werktijden, dagen van afwezigheid (zonder reden) en de data van je screening en training.',
            kept: 'tot je account is verwijderd.',
          },
          {
            name: 'De diensten van een chauffeur',
            text: 'Van elke dienst de auto, het begin en einde, pauzes, laden, afstand, ritten en het kaarttotaal, en de ritten die je weigerde of miste. Managers en boekhouders gebruiken ze voor het loon en de planning. Je ziet ze onder Uren in de app.',
            kept: 'tot je account is verwijderd. Daarna tellen ze alleen mee in totalen, zonder je naam.',
          },
          {
            name: 'Alarmen',
            text: 'Drukt een passagier op de noodknop, of meldt een chauffeur een alarm of een onveilige situatie, dan ziet onze centrale wie, wanneer en waar, en noteert ze wat er is gedaan. Pakt niemand een alarm op, dan krijgen onze managers de naam, het nummer en de positie per sms.',
            kept: 'de positie en de notitie tot het account van de passagier of de chauffeur is verwijderd. De notitie bij het alarm van een passagier blijft na het verwijderen van de chauffeur staan, zonder diens naam.',
          },
          {
            name: 'Inloggen',
            text: 'Bij elke code noteren we het nummer en het IP-adres dat erom vroeg, tegen misbruik. Van elke ingelogde telefoon bewaren we een sessie en het adres voor meldingen. Een telefoon of browser waarop een medewerker inlogt, krijgt een willekeurige sleutel, zodat vreemden die medewerker niet kunnen buitensluiten.',
            kept: 'codeverzoeken hoogstens {{leftoverDays}} dagen. Een sessie tot je uitlogt, of haar {{riderSessionDays}} dagen niet gebruikt ({{driverSessionDays}} voor een chauffeur). De sleutel van een medewerker tot {{knownDeviceDays}} dagen na de laatste keer inloggen.',
          },
          {
            name: 'Op je telefoon',
            text: 'De app bewaart je profiel, adressen en ritten, zodat hij ook zonder bereik opent. Deze pagina’s plaatsen geen cookies.',
            kept: 'tot je uitlogt.',
          },
        ],
      },
      {
        title: 'Wie het ziet',
        items: [
          {
            name: 'Je chauffeur',
            text: 'Je voornaam, ophaalpunt, bestemming, notitie en ritprijs. Niet je nummer, beoordeling of opmerkingen.',
          },
          {
            name: 'De passagier van een chauffeur',
            text: 'De naam, foto en auto van de chauffeur, en tijdens de rit de positie en het werknummer.',
          },
          {
            name: 'Iedereen met wie je een rit deelt',
            text: 'Je voornaam, de route, de chauffeur, de auto en zijn positie, tot de rit eindigt of je stopt met delen.',
          },
          {
            name: 'Onze centrale',
            text: 'Namen, nummers, ritten, betalingen en beoordelingen, en waar de auto’s in dienst zijn.',
          },
        ],
      },
      {
        title: 'Andere bedrijven',
        items: [
          {
            name: 'Sms-berichten',
            text: 'Onze sms-leverancier en je telefoonmaatschappij krijgen je nummer en de tekst, om die te bezorgen.',
            kept: 'zoals hun eigen voorwaarden zeggen.',
          },
          {
            name: 'De kaart: Mapbox (Verenigde Staten)',
            text: 'Software van Mapbox tekent de kaart in de app. Straten, zoekresultaten en routes komen van onze eigen server, en we zetten het doorgeven van je locatie aan Mapbox uit. Mapbox krijgt wel je IP-adres, het soort telefoon en een willekeurig kenmerk, om gebruikers te tellen.',
            kept: 'zoals het beleid op mapbox.com/legal/privacy zegt.',
          },
          {
            name: 'Foutmeldingen: Sentry (Verenigde Staten)',
            text: 'Als de app vastloopt, krijgt Sentry de fout, gegevens over de telefoon en de app, en een willekeurig kenmerk van de installatie. Je naam, nummer en locatie laten we weg, en je IP-adres komt niet in het rapport.',
            kept: 'hoogstens 90 dagen.',
          },
          {
            name: 'Meldingen: Expo, Apple en Google (Verenigde Staten)',
            text: 'Een melding gaat via Expo en daarna Apple of Google. Zij krijgen de tekst, waarin de naam en het kenteken van een chauffeur kunnen staan, en bewaren een adres voor je telefoon.',
            kept: 'Expo heeft de tekst alleen tijdens het doorsturen. Apple en Google vragen we een melding te laten vallen die niet binnen {{pushMinutes}} minuten is bezorgd.',
          },
        ],
      },
      {
        title: 'Je keuzes',
        items: [
          {
            name: 'Je gegevens wijzigen',
            text: 'Wijzig je naam, nummer, taal en opgeslagen plekken onder Account in de app. Locatie en meldingen zet je uit in de instellingen van je telefoon.',
          },
          {
            name: 'Je account verwijderen',
            text: 'Verwijder het onder Account in de app, of met de knop hieronder. De persoonsgegevens van een passagier worden binnen het uur gewist. We houden ze hoogstens {{heldDays}} dagen vast bij een onbetaalde rit, een betaling die nog niet is afgehandeld, een open alarm, een lage beoordeling die we nog niet hebben opgevolgd of een blokkade, of als het account {{riderSessionDays}} dagen niet is gebruikt. Die van een chauffeur houden we even lang vast, en wat passagiers en medewerkers over een chauffeur schreven blijft staan, zonder de namen en nummers van de chauffeur. Back-ups blijven {{backupDays}} dagen, dus na {{erasedWithinDays}} dagen hebben we geen kopie meer. Tijden, afstand, prijs en sterren van een rit blijven, zonder je naam.',
          },
        ],
      },
    ],
  },
};
