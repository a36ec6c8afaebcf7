export default {
  offline: 'Geen verbinding. Controleer je bereik en probeer het opnieuw.',
  timeout: 'De server antwoordt niet op tijd. Probeer het opnieuw.',
  no_position: 'Je telefoon vindt geen positie. Zet locatie aan of ga naar buiten.',

  invalid_input:
    'Er klopt iets niet in wat je hebt ingevuld. Controleer het en probeer het opnieuw.',
  invalid_input_required: 'Er ontbreekt een verplichte waarde.',
  invalid_input_too_long: 'Gebruik maximaal {{limit}} tekens.',
  invalid_input_too_low: 'Vul {{limit}} of meer in.',
  invalid_input_too_high: 'Vul {{limit}} of minder in.',
  invalid_input_invalid_phone: 'Dit telefoonnummer bestaat niet. Controleer de cijfers.',
  invalid_input_not_a_date: 'Deze datum bestaat niet.',
  invalid_input_not_a_moment: 'Geef een datum en tijd met tijdzone, zoals 2027-01-31T07:30-03:00.',
  invalid_input_before_start:
    'Een dienst kan niet eindigen voor het begin. Controleer ook de datum.',
  invalid_input_shift_too_long: 'Een dienst duurt hooguit {{limit}} uur. Controleer de datums.',
  invalid_input_shifts_overlap: 'Dat overlapt met een andere dienst van deze chauffeur.',
  invalid_input_shift_not_ended: 'Deze dienst loopt nog. Alleen het begin is te corrigeren.',
  invalid_input_longer_than_shift: 'De pauzes kunnen niet langer zijn dan de dienst.',
  invalid_input_not_a_name: 'Een naam heeft letters of cijfers.',
  invalid_input_not_a_plate: 'Een kenteken heeft letters of cijfers.',
  invalid_input_in_future: 'Deze datum ligt in de toekomst.',
  invalid_input_not_an_amount: 'Vul een bedrag boven nul in, zoals 12,06.',
  invalid_input_slip_in_future: 'De tijd op de terminalbon ligt in de toekomst.',
  invalid_input_slip_before_booking: 'De tijd op de terminalbon ligt vóór de boeking van de rit.',
  invalid_input_slip_before_charge: 'De tijd op de terminalbon ligt vóór de betaling.',
  invalid_input_range_reversed: 'De laatste dag ligt vóór de eerste.',
  invalid_input_range_too_long: 'Kies maximaal {{limit}} dagen.',
  invalid_input_unknown_cursor: 'Deze pagina van de lijst bestaat niet. Ga terug naar de eerste.',
  invalid_input_not_a_file: 'Stuur het bestand zelf, als application/octet-stream.',
  invalid_input_unreadable: 'Het verzoek is onleesbaar.',
  too_large: 'Dit is te groot om te versturen.',
  signed_out: 'Je sessie is verlopen. Log opnieuw in.',
  forbidden: 'Dit kan niet met jouw account.',
  not_found: 'We konden dit niet vinden.',
  not_found_charge_recorded: 'Deze rit is niet meer van jou, maar de kaartbetaling is vastgelegd.',
  too_many_requests: 'Te veel verzoeken. Wacht even en probeer het opnieuw.',
  server_error: 'Er ging bij ons iets mis. Probeer het opnieuw.',
  unavailable: 'Tyari is even niet bereikbaar. Probeer het opnieuw.',

  invalid_phone: 'Dit is geen geldig telefoonnummer. Controleer de cijfers en de landcode.',
  not_a_mobile: 'Dit nummer kan geen sms ontvangen. Vul een mobiel nummer in.',
  resend_too_soon: 'We hebben net een code gestuurd. Over {{retryAfterSeconds}} s kan het opnieuw.',
  too_many_codes: 'Te veel codes voor dit nummer. Probeer het over {{retryAfterMinutes}} min.',
  sms_cap_reached: 'We kunnen nu geen codes meer sturen. Probeer het later opnieuw.',
  sms_failed: 'De sms is niet verstuurd. Probeer het opnieuw. Komt de code toch, dan werkt hij.',
  wrong_code: 'Deze code klopt niet. Pogingen over: {{attemptsLeft}}.',
  code_expired: 'Deze code is verlopen. Vraag een nieuwe aan.',
  too_many_attempts: 'Te veel foute pogingen. Vraag een nieuwe code aan.',
  account_deactivated: 'Dit account is gedeactiveerd. Neem contact op met de centrale.',
  ops_only: 'Dit nummer heeft geen beheeraccount.',
  name_needed: 'Dit nummer is lang niet gebruikt. Werk de app bij om ermee in te loggen.',
  wrong_name: 'Dat is niet de naam op het account. Pogingen over: {{attemptsLeft}}.',
  too_many_names:
    'Te vaak een verkeerde naam. Begin een nieuw account. Is het oude van jou? Bel daarna snel de centrale om het terug te krijgen.',
  same_number: 'Het account heeft dit nummer al.',
  number_not_for_riders: 'Dit nummer is van een medewerker van Tyari. Gebruik een ander nummer.',
  rider_blocked:
    'Met dit nummer kun je geen ritten boeken bij Tyari. Bel de centrale om te vragen waarom.',
  rider_blocked_desk:
    'Deze passagier is geblokkeerd. Zoek het nummer onder Ritten om te zien waarom.',
  too_many_cancellations:
    'Je hebt kort na elkaar meerdere ritten geannuleerd. Boek opnieuw over {{retryAfterMinutes}} min, of bel de centrale.',

  saved_place_exists: 'Je hebt al een plek met deze naam. Kies een andere naam of wijzig die plek.',
  too_many_saved_places: 'Je kunt maximaal {{most}} plekken opslaan. Verwijder er eerst een.',
  outside_service_area: 'Buiten het servicegebied',
  too_close: 'Ophaalpunt en bestemming moeten minstens {{metres}} m uit elkaar liggen.',
  short_link:
    'In deze link staat geen positie. Open hem in je kaart-app, houd je vinger op de plek en plak hier de coördinaten of de pluscode.',
  no_route: 'Een auto kan daar niet komen. Zet de pin dichter bij een weg.',
  quote_expired: 'De prijsopgave was verlopen. Dit is een nieuwe; bevestig om te boeken.',
  wrong_quote: 'Die prijs geldt voor later. Je kunt er geen rit voor nu mee boeken.',
  wrong_quote_for_now: 'Die prijs geldt voor een rit nu. Je kunt er niet mee reserveren.',
  time_out_of_range: 'Kies een tijd van {{leastMinutes}} minuten tot {{mostDays}} dagen vooruit.',
  time_unavailable: 'Op die tijd kunnen we geen auto beloven.',
  reservations_overlap:
    'Dat ligt te dicht bij een andere reservering op dezelfde naam. Kies een andere tijd.',
  too_many_reservations:
    'Een passagier kan hoogstens {{most}} reserveringen hebben. Annuleer er eerst een.',
  reservation_closed: 'Deze reservering is geannuleerd.',
  reservation_closed_dispatched:
    'Deze reservering is zojuist een rit geworden. Annuleer de rit als die niet nodig is.',
  ride_in_progress: 'Je hebt een lopende rit. Die moet eerst afgelopen zijn.',
  step_not_allowed: 'Dat kan op dit moment van de rit niet.',
  too_many_messages: 'Je kunt {{most}} berichten per rit sturen. Bel de centrale voor hulp.',
  not_on_ride: 'Je hebt geen lopende rit. Bel de centrale voor hulp.',
  too_late_to_cancel: 'Deze rit kan niet meer worden geannuleerd. Bel de centrale voor hulp.',
  ride_closed: 'Deze rit is al afgelopen.',
  trip_started: 'De rit is al begonnen.',
  reason_required: 'Geef een reden voor het annuleren.',
  no_show_too_soon: 'Geef de passagier {{minutes}} minuten na je aankomst.',
  no_show_too_soon_reserved: 'Geef de passagier {{minutes}} minuten na de afgesproken tijd.',
  not_at_pickup:
    'Je auto is niet bij het ophaalpunt geweest. Rijd er eerst heen, of kies een andere reden.',
  wrong_amount: 'Het bedrag moet gelijk zijn aan de ritprijs.',
  refund_too_large:
    'Dat is meer dan er van deze betaling over is. Bekijk de eerdere terugbetalingen.',
  refund_repeated: 'Deze terugbetaling is al vastgelegd, op creditnota {{number}}.',
  payment_changed: 'Iemand heeft deze betaling net gecorrigeerd. Sluit dit om te zien hoe.',
  already_refunded: 'Op deze betaling is al terugbetaald, dus terugdraaien kan niet.',
  already_refunded_more: 'Er is al meer terugbetaald dan dat.',
  already_rated: 'Je hebt deze rit al beoordeeld.',

  no_vehicle: 'Je hebt nog geen auto. Vraag de centrale er een toe te wijzen.',
  vehicle_in_use:
    '{{driverName}} heeft nog dienst in deze auto. Vraag de centrale die dienst te stoppen.',
  not_vetted:
    'Je screening en training zijn nog niet allebei vastgelegd. Vraag de centrale om ze in te voeren.',
  end_shift_first: 'Stop eerst je dienst, zodat de auto vrij is voor de volgende chauffeur.',
  car_not_free: 'Die auto kan deze rit nu niet doen. Kies een andere.',
  driver_changed: 'Deze rit is net aan een andere chauffeur gegeven. Sluit dit om te zien aan wie.',
  vehicle_unavailable_out_of_service: 'Die auto is buiten gebruik. Kies een andere.',
  not_on_shift_driver: 'Deze chauffeur heeft geen dienst.',
  not_on_shift: 'Start eerst je dienst.',

  already_added:
    'Je eerdere poging heeft {{name}} al toegevoegd, zonder je latere wijzigingen. Sluit dit formulier en bewerk het vanuit de lijst.',
  phone_is_rider: 'Dit nummer heeft al een passagiersaccount.',
  phone_is_staff:
    'Dit is het nummer van een medewerker. Boek op dat van de passagier, of op een vast nummer.',
  phone_taken: 'Dit nummer is al van chauffeur {{name}}.',
  phone_taken_ops: 'Dit nummer is al van {{name}} van de centrale.',
  phone_deactivated:
    'Dit nummer is van {{name}}, die is gedeactiveerd. Activeer dat account opnieuw.',
  rider_on_ride: 'De passagier met dit nummer maakt nu een rit. Probeer het daarna opnieuw.',
  last_manager: 'Er moet altijd een manager zijn. Maak eerst iemand anders manager.',
  own_account: 'Je kunt je eigen account niet deactiveren.',
  driver_on_ride: '{{driverName}} heeft nog een open rit.',
  shift_running: '{{driverName}} heeft dienst in deze auto. Stop die dienst eerst.',
  plate_taken: 'Een auto in het wagenpark heeft dit kenteken al.',
  vehicle_unavailable: 'Die auto hoort niet bij het wagenpark. Kies een andere.',
  place_edited:
    'Iemand heeft deze plek net gewijzigd. Sluit dit formulier en bewerk de plek vanuit de lijst.',
  not_a_map_place: 'Straten en huisnummers komen uit de kaartimport. Voeg daar een plek toe.',
  not_a_photo: 'Dat bestand is geen volledige JPEG-, PNG- of WebP-foto.',
  not_a_photo_too_many_pixels: 'Die foto heeft meer dan {{most}} megapixels. Kies een kleinere.',
  not_geojson: 'Dat is geen GeoJSON. Kies in QGIS bij het exporteren de indeling GeoJSON.',
  not_geojson_unreadable:
    'Dit bestand is onvolledig of is geen GeoJSON. Kies in QGIS bij het exporteren de indeling GeoJSON.',
  outline_bad_corner: 'Een hoek is geen paar getallen, zoals [-55.16, 5.83].',
  outline_missing: 'Er staat geen polygoon in. Punten en lijnen omsluiten geen gebied.',
  outline_not_in_degrees:
    'De coördinaten zijn geen WGS 84-graden. Sla het bestand opnieuw op met CRS EPSG:4326.',
  outline_swapped:
    'Breedte en lengte zijn verwisseld. In GeoJSON komt de lengte eerst, zoals in [-55.16, 5.83].',
  outline_off_map:
    'De hoek op breedte {{lat}}, lengte {{lng}} ligt ver buiten onze kaart. Controleer de mintekens, zoals in [-55.16, 5.83].',
  outline_crosses_itself:
    'De omtrek kruist zichzelf op breedte {{lat}}, lengte {{lng}}. Verplaats een hoek zodat geen randen kruisen.',
  outline_flat: 'De omtrek omsluit niets. Er zijn drie hoeken nodig die niet op één lijn liggen.',
  outline_too_detailed: 'De omtrek heeft meer dan {{most}} hoeken. Vereenvoudig hem eerst.',
};
