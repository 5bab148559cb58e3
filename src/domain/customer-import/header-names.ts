/**
 * Column headers in the six app languages and in common address book and accounting exports.
 * Each is in lower case, without accents, digits, spaces or punctuation.
 */
export const HEADER_NAMES = {
  name: `name nom nombre nev neve nume`,
  fullName: `fullname displayname customername clientname nameorcompany namecompany
    kundenname anzeigename vollstandigername namefirma
    nomcomplet nomduclient nomclient nomprenom nometprenom prenomnom
    nombrecompleto nombredelcliente nombrecliente nombreyapellidos
    teljesnev ugyfelnev ugyfelneve partnernev partnerneve vevoneve vevonev
    numecomplet numeclient numesiprenume numeprenume denumire denumireclient`,
  customer: `customer client kunde auftraggeber cliente ugyfel vevo megrendelo beneficiar`,
  contactName: `contactname kontaktname nomducontact nombredecontacto nombredelcontacto numecontact`,
  company: `company companyname organization organisation organizationname organisationname business businessname
    accountname fiscalname legalname firm
    firma firmenname firmaname unternehmen
    societe entreprise raisonsociale nomdelasociete nomdelentreprise
    empresa compania razonsocial nombrefiscal nombredelaempresa organizacion
    ceg cegnev cegneve vallalat szervezet
    companie societate numefirma denumirefirma numecompanie`,
  contactPerson: `contactperson contact primarycontact maincontact attention attn cont
    ansprechpartner ansprechpartnerin ansprechperson kontaktperson kontakt
    interlocuteur personnedecontact personneacontacter
    personadecontacto contacto
    kapcsolattarto kapcsolattartoneve ugyintezo
    persoanadecontact persoanacontact`,
  firstName: `firstname givenname forename contactfirstname vorname prenom nombredepila keresztnev utonev prenume`,
  lastName: `lastname familyname surname contactlastname nachname familienname nomdefamille apellido apellidos
    primerapellido segundoapellido vezeteknev csaladnev numedefamilie`,
  phone: `phone phonenumber phoneno phonevalue telephone telephonenumber telephoneno tel telno mobile mobilephone
    mobilenumber mobileno mob mobno cell cellphone landline contactnumber contactno contactphone companymainphone
    telefon telefonnummer telefonnr telnr rufnummer mobil mobiltelefon mobilnummer handy handynummer festnetz
    haupttelefon telefonfirma
    numerodetelephone ndetelephone telmobile portable telportable telephoneportable telephonemobile telephonefixe
    telfixe telephonesociete
    telefono tfno tlf movil telefonomovil celular numerodetelefono
    telefonszam telefonszamok mobilszam
    numardetelefon numartelefon nrtelefon nrtel telefonmobil`,
  email: `email emails emailaddress emailvalue mail contactemail contactsemailaddress
    emailadresse mailadresse
    courriel mel adresseemail adressemail adressedemessagerie adresseelectronique
    correo correoelectronico direcciondecorreo direcciondecorreoelectronico
    emailcim emailcimek
    adresadeemail adresaemail`,
  address: `address fulladdress postaladdress addressformatted baddr
    adresse anschrift adressepostale direccion domicilio cim lakcim szekhely adresa sediu`,
  street: `street streetaddress streetname addressline addressstreet addressextendedaddress
    strasse str strassehausnummer strasseundhausnummer strassenr adresszusatz
    rue voie complementdadresse calle utca utcahazszam kozterulet strada`,
  houseNumber: `housenumber houseno streetnumber hausnummer hausnr numeroderue hazszam`,
  postcode: `postcode postalcode zip zipcode zippostalcode addresspostalcode plz postleitzahl codepostal cp
    codigopostal iranyitoszam irsz codpostal`,
  city: `city town towncity citytown addresscity ort stadt wohnort plzort ville commune localite
    ciudad poblacion localidad municipio telepules varos helyseg oras localitate`,
  region: `state county region province stateprovince addressregion bundesland kanton bundeslandkanton
    depregion departementcanton provincia megye varmegye allamtartomanyvarmegye judet regiunejudet`,
  country: `country countryregion addresscountry land landregion pays paysregion pais orszag tara`,
  externalRef: `externalref externalreference externalid customernumber customerno customerid customercode customerref
    customerreference clientnumber clientno clientid clientcode clientref accountnumber accountno accountref
    kundennummer kundennr kdnr kundenid debitorennummer
    numerodeclient numeroclient nclient noclient ndeclient codeclient referenceclient
    numerodecliente ncliente ndecliente codigocliente codigodecliente idcliente
    ugyfelszam ugyfelkod ugyfelazonosito partnerkod vevokod
    codclient numarclient nrclient idclient`,
  reference: `ref reference refnum referenz referencia referinta azonosito`,
  id: `id`,
};

/** Words before or after a header name, as in "Home Phone" or "Rue (bureau)", in order of preference. */
export const HEADER_QUALIFIERS = [
  `business work office primary main billing invoice mailing po customer client
    geschaftlich rechnungs bureau professionnelle principal defacturation trabajo szamlazasi munkahelyi`,
  `home privat domicile personnelle particular otthoni`,
  `other secondary shipping delivery site job property sa weitere weiterer weiteres liefer autre delivraison szallitasi`,
];

/** Hungarian puts the family name first. */
export const LEADING_FAMILY_NAME_HEADERS = ["vezeteknev", "csaladnev"];
