import type { Wording } from "./types";

export const asrsTr: Wording = {
  id: "asrs-own-tr-1",
  answers: ["Hiçbir zaman", "Nadiren", "Bazen", "Sık sık", "Çok sık"],
  items: [
    [
      "İşi bitirme",
      "Bir işin son küçük adımlarını yapmadan bıraktınız.",
      "{name} bir işin son küçük adımlarını yapmadan bıraktı.",
      "Formun doldurulup hiç gönderilmemesi.",
    ],
    [
      "Düzen kurma",
      "Bir işi adımlara ayırmakta zorlandınız.",
      "{name} bir işi adımlara ayırmakta zorlandı.",
      "Evrak yığınına bakıp nereden başlayacağını bilememek.",
    ],
    [
      "Planları hatırlama",
      "Söz verdiğiniz bir şeyi aklınızdan çıkardınız.",
      "{name} söz verdiği bir şeyi aklından çıkardı.",
      "Kaçan bir toplantı ya da dönülmeyen bir arama.",
    ],
    [
      "İşe başlama",
      "Yoğunlaşmak gereken işleri ertelediniz.",
      "{name} yoğunlaşmak gereken işleri erteledi.",
      "Raporu açmak yerine masayı toplamak.",
    ],
    [
      "Kıpırdanma",
      "Uzun süre otururken sabit duramadınız.",
      "{name} uzun süre otururken sabit duramadı.",
      "Toplantı boyunca bacak sallamak ya da kalem tıklatmak.",
    ],
    [
      "Hep meşgul",
      "Kapatma düğmeniz yokmuş gibi hep bir şeyle uğraştınız.",
      "{name} kapatma düğmesi yokmuş gibi hep bir şeyle uğraştı.",
      "Durmayı planlamışken yeni bir işe girişmek.",
    ],
    [
      "Küçük hatalar",
      "Tekdüze ya da yorucu işlerde küçük hatalar yaptınız.",
      "{name} tekdüze ya da yorucu işlerde küçük hatalar yaptı.",
      "Yanlış bir tarih ya da unutulan bir ek.",
    ],
    [
      "Odakta kalma",
      "Rutin işler sırasında dalıp gittiniz.",
      "{name} rutin işler sırasında dalıp gitti.",
      "Aynı satırı üç kez okumak.",
    ],
    [
      "Dinleme",
      "Biri sizinle konuşurken konudan koptunuz.",
      "{name} biri kendisiyle konuşurken konudan koptu.",
      "Başını sallayıp sonra ne dendiğini sormak.",
    ],
    [
      "Eşya kaybetme",
      "Bir yere bıraktığınız eşyaları aramak zorunda kaldınız.",
      "{name} bir yere bıraktığı eşyaları aramak zorunda kaldı.",
      "Çıkarken anahtar ya da telefon aramak.",
    ],
    [
      "Dikkat dağılması",
      "Yakındaki sesler ya da hareketler yüzünden işinizden koptunuz.",
      "{name} yakındaki sesler ya da hareketler yüzünden işinden koptu.",
      "İş yerine yan masadaki sohbeti izlemek.",
    ],
    [
      "Yerinde kalma",
      "Oturma zamanıyken ayağa kalktınız.",
      "{name} oturma zamanıyken ayağa kalktı.",
      "Toplantıdan ya da sofradan çıkmak için bahane bulmak.",
    ],
    [
      "Huzursuzluk",
      "İçiniz kıpır kıpırdı, hareket etmek istediniz.",
      "{name} yerinde duramıyor, hareket etmek istiyor gibiydi.",
      "Gidecek bir yer yokken volta atmak.",
    ],
    [
      "Gevşeme",
      "Boş zamanınızda kafanızı dinleyemediniz.",
      "{name} boş zamanında kafasını dinleyemedi.",
      "Boş bir akşamın bir türlü dinlenmeye dönüşmemesi.",
    ],
    [
      "Çok konuşma",
      "Ortamın gerektirdiğinden uzun konuştunuz.",
      "{name} ortamın gerektirdiğinden uzun konuştu.",
      "Kısa bir selamın uzun bir hikâyeye dönmesi.",
    ],
    [
      "Sözü tamamlama",
      "Başkasının düşüncesinin sonunu siz getirdiniz.",
      "{name} başkasının düşüncesinin sonunu kendisi getirdi.",
      "Arkadaşı hâlâ konuşurken son sözcükleri söylemek.",
    ],
    [
      "Bekleme",
      "Sıra size gelene kadar durmak zor geldi.",
      "{name} sıra kendisine gelene kadar durmakta zorlandı.",
      "Kuyruktan vazgeçmek ya da yavaş trafikte gerilmek.",
    ],
    [
      "Araya girme",
      "Bir işin ortasında olan birini böldünüz.",
      "{name} bir işin ortasında olan birini böldü.",
      "İş arkadaşı telefondayken soru sormak.",
    ],
  ],
};
