export default {
  offline: 'Geen verbinding. Controleer je bereik en probeer het opnieuw.',
  timeout: 'De server antwoordt niet op tijd. Probeer het opnieuw.',
  no_position: 'Je telefoon vindt geen positie. Zet locatie aan of ga naar buiten.',

  invalid_input:
    'Er klopt iets niet in wat je hebt ingevuld. Controleer het en probeer het opnieuw.',
  too_large: 'Dit is te groot om te versturen.',
  signed_out: 'Je sessie is verlopen. Log opnieuw in.',
  forbidden: 'Dit kan niet met jouw account.',
  not_found: 'We konden dit niet vinden.',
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

  saved_place_exists: 'Je hebt al een plek met deze naam. Kies een andere naam of wijzig die plek.',
  too_many_saved_places: 'Je kunt maximaal {{most}} plekken opslaan. Verwijder er eerst een.',
  outside_service_area: 'Buiten het servicegebied',
  too_close: 'Ophaalpunt en bestemming moeten minstens {{metres}} m uit elkaar liggen.',
  no_route: 'Een auto kan daar niet komen. Zet de pin dichter bij een weg.',
  quote_expired: 'De prijsopgave was verlopen. Dit is een nieuwe; bevestig om te boeken.',
  ride_in_progress: 'Je hebt een lopende rit. Die moet eerst afgelopen zijn.',
  step_not_allowed: 'Dat kan op dit moment van de rit niet.',
  too_late_to_cancel: 'Deze rit kan niet meer worden geannuleerd. Bel de centrale voor hulp.',
  ride_closed: 'Deze rit is al afgelopen.',
  reason_required: 'Geef een reden voor het annuleren.',
  no_show_too_soon: 'Geef de passagier {{minutes}} minuten na je aankomst.',
  wrong_amount: 'Het bedrag moet gelijk zijn aan de ritprijs.',
  already_rated: 'Je hebt deze rit al beoordeeld.',

  no_vehicle: 'Je hebt nog geen auto. Vraag de centrale er een toe te wijzen.',
  vehicle_in_use:
    '{{driverName}} heeft nog dienst in deze auto. Vraag de centrale die dienst te beëindigen.',
  not_on_shift: 'Start eerst je dienst.',

  phone_is_rider: 'Dit nummer heeft al een passagiersaccount.',
  phone_taken: 'Dit nummer is al van {{name}}.',
  phone_deactivated:
    'Dit nummer is van {{name}}, die is gedeactiveerd. Activeer dat account opnieuw.',
  rider_on_ride: 'De passagier met dit nummer maakt nu een rit. Probeer het daarna opnieuw.',
  last_manager: 'Er moet altijd een manager zijn. Maak eerst iemand anders manager.',
  own_account: 'Je kunt je eigen account niet deactiveren.',
  driver_on_ride: '{{driverName}} heeft nog een open rit.',
  shift_running: '{{driverName}} heeft dienst in deze auto. Beëindig die dienst eerst.',
  plate_taken: 'Een auto in dienst heeft dit kenteken al.',
  vehicle_unavailable: 'Die auto is niet in dienst. Kies een andere.',
  not_a_photo: 'Dat bestand is geen volledige JPEG-, PNG- of WebP-foto.',
  not_geojson:
    'Dat is geen GeoJSON ({{problem}}). Kies in QGIS bij het exporteren de indeling GeoJSON.',
  outline_bad_corner: 'Een hoek is geen paar getallen, zoals [-55.16, 5.83].',
  outline_missing: 'Er staat geen polygoon in. Punten en lijnen omsluiten geen gebied.',
  outline_not_in_degrees:
    'De coördinaten zijn geen WGS 84-graden. Sla het bestand opnieuw op met CRS EPSG:4326.',
  outline_swapped:
    'Breedte en lengte zijn verwisseld. In GeoJSON komt de lengte eerst, zoals in [-55.16, 5.83].',
  outline_crosses_itself:
    'De omtrek kruist zichzelf op breedte {{lat}}, lengte {{lng}}. Verplaats een hoek zodat geen randen kruisen.',
  outline_flat: 'De omtrek omsluit niets. Er zijn drie hoeken nodig die niet op één lijn liggen.',
  outline_too_detailed: 'De omtrek heeft meer dan {{most}} hoeken. Vereenvoudig hem eerst.',
};
